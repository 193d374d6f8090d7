import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {AssistantStatus} from '../../../models/assistant/access';
import {i18n} from '../../../translation';
import type {Phone} from './phone';

export async function openAssistant(phone: Phone, t: TFunction = i18n.t) {
  await phone.openTab(t('tabs.trips'));
  await phone.page
    .getByRole('button', {name: t('trips.assistant'), exact: true})
    .click();
  await phone.page
    .getByRole('heading', {name: t('assistant.title'), exact: true})
    .waitFor();
}

/** Makes the shared dev server look like one that is set up otherwise. */
export function overrideStatus(page: Page, changes: Partial<AssistantStatus>) {
  return page.route('**/assistant/status', async route => {
    const status = await (await route.fetch()).json();
    await route.fulfill({json: {...status, ...changes}});
  });
}

/** Holds the next question back. The function that it returns lets the question fail. */
export async function stallNextQuestion(page: Page) {
  let fail = () => {};
  const failed = new Promise<void>(resolve => (fail = resolve));
  await page.route(
    '**/assistant/ask',
    route => failed.then(() => route.abort()),
    {
      times: 1,
    },
  );
  return fail;
}
