import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Language} from '../../../models/language';
import {i18n} from '../../../translation';
import {test} from '../../browser/support/fixtures';
import type {Phone} from '../../browser/support/phone';

interface Guide {
  /** At the sign-in screen. Most tours start with `phone.signInAsDemo()`. */
  phone: Phone;
  page: Page;
  language: Language;
  t: TFunction;
  /** The button with exactly this name. */
  button(name: string): Locator;
  /** Marks the screen as it is now, for a picture or for the checks of every screen. */
  shot(name: string): Promise<void>;
}

/** Walks one feature's screens and states, in any language. */
export type Tour = (guide: Guide) => Promise<void>;

export interface Stop {
  page: Page;
  language: Language;
  /** The tour file's name, then the shot's. */
  name: string;
}

const FOLDER = path.join(__dirname, '../tours');
const TIME_PER_STOP_MS = 30_000;

/** Each export of each file in tours/ is a tour. */
function findTours() {
  return readdirSync(FOLDER).flatMap(file =>
    Object.entries<Tour>(require(path.join(FOLDER, file))).map(
      ([title, tour]) => ({feature: path.parse(file).name, title, tour}),
    ),
  );
}

/** Declares one test for each tour and language, which calls `visit` at every shot. */
export function walkTours(
  languages: readonly Language[],
  visit: (stop: Stop) => Promise<void>,
) {
  for (const language of languages) {
    test.describe(() => {
      test.use({locale: language === 'en' ? 'en-GB' : language});

      for (const {feature, title, tour} of findTours()) {
        test(`tours/${feature}: ${title} (${language})`, async ({
          phone,
          page,
        }, info) => {
          await tour({
            phone,
            page,
            language,
            t: i18n.getFixedT(language),
            button: name => page.getByRole('button', {name, exact: true}),
            shot(name) {
              info.setTimeout(info.timeout + TIME_PER_STOP_MS);
              return visit({page, language, name: `${feature}-${name}`});
            },
          });
        });
      }
    });
  }
}
