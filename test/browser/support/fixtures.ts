import {test as base, type BrowserContext, expect} from '@playwright/test';
import {Phone} from './phone';

export {expect};

interface Fixtures {
  /** The app at its sign-in screen, with an email that no other test has. */
  phone: Phone;
  /** Opens another phone, and signs it in with the same email. */
  secondPhone: () => Promise<Phone>;
  /** What the pages logged or threw. Anything left here fails the test. */
  errors: string[];
}

const FAILED_REQUEST_NOTE = /^Failed to load resource/;

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', thrown => {
    errors.push(thrown.error().stack || thrown.error().message);
  });
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !FAILED_REQUEST_NOTE.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures>({
  errors: [
    async ({context}, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'errors in the page').toEqual([]);
    },
    {auto: true},
  ],

  async phone({page, baseURL}, provide) {
    await provide(await new Phone(page, baseURL).launch());
  },

  async secondPhone({phone, browser, baseURL, errors}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, errors);
      const second = new Phone(await context.newPage(), baseURL, phone.email);
      await second.launch();
      await second.signIn();
      return second;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
