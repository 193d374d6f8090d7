import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {LANGUAGES} from '../../models/language';
import {untilStill} from '../screenshots/support/screen';
import {walkTours} from '../screenshots/support/tour';
import {expect, test} from './support/fixtures';
import {findTextFaults} from './support/text-faults';

async function findSeriousViolations(page: Page, rules?: string) {
  // The app has no frames, so axe needs no second page to gather its results.
  const axe = new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']});
  const {violations} = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

test.use({viewport: {width: 360, height: 740}});

walkTours(LANGUAGES, async ({page, language, name}) => {
  await untilStill(page);
  expect.soft(await findTextFaults(page), name).toEqual([]);

  if (language === 'en') {
    expect.soft(await findSeriousViolations(page), name).toEqual([]);
    await page.emulateMedia({colorScheme: 'dark'});
    await untilStill(page);
    // The themes differ in colour alone.
    expect
      .soft(
        await findSeriousViolations(page, 'color-contrast'),
        `${name}, dark`,
      )
      .toEqual([]);
    await page.emulateMedia({colorScheme: 'light'});
  }
});
