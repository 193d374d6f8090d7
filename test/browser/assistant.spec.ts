import type {Page} from '@playwright/test';
import {DAY_MS} from '../../models/calendar';
import {OPEN_WATER} from '../support/assistant';
import {creation, newDive} from '../support/local-data';
import {
  openAssistant,
  overrideStatus,
  stallNextQuestion,
} from './support/assistant';
import {expect, test} from './support/fixtures';

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const input = (page: Page) =>
  page.getByRole('textbox', {name: 'Your question'});

async function ask(page: Page, question: string) {
  await input(page).fill(question);
  await input(page).press('Enter');
}

async function passUntil(page: Page, days: number) {
  const date = await page.evaluate(
    ms =>
      new Date(Date.now() + ms).toLocaleDateString('en-GB', {
        dateStyle: 'medium',
      }),
    days * DAY_MS,
  );
  return page.getByText(`Pass until ${date}`).last();
}

test('check 9: 25 hours after first use the assistant is locked, until a pass opens it for 30 days', async ({
  phone,
  page,
}) => {
  await phone.ageFreeDay();
  await phone.signIn();
  await phone.openTab('More');
  await page.getByRole('button', {name: 'Travel assistant'}).click();
  await expect(input(page)).toBeDisabled();
  await expect(page.getByText('The pass never renews.')).toBeVisible();

  await button(page, 'Buy 30-day pass').click();

  await expect(await passUntil(page, 30)).toBeVisible();
  expect((await phone.device()).reminders).toEqual([]);
  await ask(page, 'Fiji?');
  await expect(page.getByRole('group', {name: 'Fiji'})).toBeVisible();

  await page.reload();
  await openAssistant(phone);
  await expect(await passUntil(page, 30)).toBeVisible();
  await button(page, 'Pass').click();
  await button(page, 'Add 30 days').click();
  await expect(await passUntil(page, 60)).toBeVisible();
});

test('a double tap buys one pass, and asks one question', async ({
  phone,
  page,
}) => {
  const tapTwice = (name: string) =>
    button(page, name).evaluate((control: HTMLElement) => {
      control.click();
      control.click();
    });
  await phone.ageFreeDay();
  await phone.signIn();
  await openAssistant(phone);
  const posted: string[] = [];
  page.on('request', request =>
    posted.push(...(request.url().match(/\/(?:passes|ask)$/) ?? [])),
  );

  await expect(button(page, 'Buy 30-day pass')).toBeEnabled();
  await tapTwice('Buy 30-day pass');
  await tapTwice('Where can I see mantas?');

  await expect(button(page, 'Plan this trip').first()).toBeVisible();
  expect(posted).toEqual(['/passes', '/ask']);
});

test('a failed purchase is shown, and one that is cut off is paid once', async ({
  phone,
  page,
}) => {
  await phone.ageFreeDay();
  await phone.signIn();
  await openAssistant(phone);
  await phone.set({passStore: 'fail'});
  await button(page, 'Buy 30-day pass').click();
  await expect(page.getByRole('alert')).toContainText('The store couldn’t');

  await phone.set({passStore: 'succeed'});
  await page.route('**/passes', route => route.abort(), {times: 1});
  await button(page, 'Buy 30-day pass').click();
  await expect(page.getByRole('alert')).toContainText('you won’t pay twice');
  await button(page, 'Try again').click();
  await expect(await passUntil(page, 30)).toBeVisible();
});

test('an answer syncs, and its card has the diver’s own suit and fills in a trip', async ({
  phone,
  page,
  secondPhone,
}) => {
  await phone.seed([
    creation('certification', {...OPEN_WATER, cardNumber: 'CARD-1'}),
    newDive({
      waterTempC: 25,
      suitType: 'full',
      suitThicknessMm: 3,
      comfort: 'cold',
    }),
  ]);
  await phone.signIn();
  await openAssistant(phone);
  await button(page, 'What is sent').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Open Water Diver.*3.mm · 25.°C · Cold.*House Reef/,
  );
  await expect(page.getByRole('dialog')).not.toContainText('CARD-1');
  await page.keyboard.press('Escape');

  await button(page, 'Where can I see mantas?').click();
  await expect(page.getByText(/Free time left: 2[34].h/)).toBeVisible();
  await ask(page, 'Bonaire or Belize in March?');
  const card = page.getByRole('group', {name: 'Bonaire'}).last();
  await expect(card).toContainText(
    /Fits your level.*26.°C.*Your suit5.mm.*March/,
  );
  await expect(page.getByText('Bonaire or Belize in March?')).toBeInViewport();
  await expect(page.getByText('**')).toHaveCount(0);

  await card.getByRole('button', {name: 'Next month'}).click();
  await card.getByRole('button', {name: 'Plan this trip'}).click();
  await expect(page.getByRole('textbox', {name: 'Destination'})).toHaveValue(
    'Bonaire',
  );
  await expect(page.getByRole('textbox', {name: 'depth'})).toHaveValue('18');
  await expect(
    page.getByRole('textbox', {name: 'Water temperature'}),
  ).toHaveValue('27');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('button', {name: 'Paperwork'}).first(),
  ).toBeVisible();

  await phone.untilSynced();
  const other = await secondPhone();
  await openAssistant(other);
  await expect(
    other.page.getByText('Bonaire or Belize in March?'),
  ).toBeInViewport();
  await button(other.page, 'Delete conversation').click();
  await button(other.page, 'Delete').click();
  await expect(other.page.getByText('Where to next?')).toBeVisible();
});

test('a question outlives a closed screen, a failure and a lost connection', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await openAssistant(phone);
  await ask(page, 'a'.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText(
    'Use at most 2000 characters.',
  );

  const fail = await stallNextQuestion(page);
  await ask(page, 'Is Palau for me?');
  await button(page, 'Close').click();
  await openAssistant(phone);
  await expect(page.getByText('Thinking…')).toBeVisible();
  await expect(input(page)).toHaveValue('');
  fail();
  await expect(page.getByRole('alert')).toHaveText(
    "Couldn't get an answer, try again",
  );
  await expect(page.getByText('Your first 24 hours are free')).toBeVisible();

  await phone.setAirplaneMode(true);
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(input(page)).toBeDisabled();
  await phone.setAirplaneMode(false);
  await button(page, 'Try again').click();
  await expect(page.getByRole('group', {name: 'Palau'})).toBeVisible();
  await expect(page.getByText('Is Palau for me?')).toHaveCount(1);
});

test('a question sent as the free day ends shows no error, and can be resent with a pass', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await overrideStatus(page, {freeUntil: null});
  await phone.ageFreeDay();
  await openAssistant(phone);
  await page.getByText('Your first 24 hours are free').waitFor();
  await page.unrouteAll({behavior: 'wait'});

  await ask(page, 'Fiji?');
  await button(page, 'Buy 30-day pass').click();

  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Try again').click();
  await expect(page.getByRole('group', {name: 'Fiji'})).toBeVisible();
});

test('a server without a model offers neither questions nor a pass', async ({
  phone,
  page,
}) => {
  await phone.ageFreeDay();
  await phone.signIn();
  await overrideStatus(page, {available: false, sellsPasses: false});
  await openAssistant(phone);
  await expect(page.getByText('The assistant is not available')).toBeVisible();
  await expect(input(page)).toHaveCount(0);
  await expect(page.getByRole('button', {name: 'pass'})).toHaveCount(0);
});
