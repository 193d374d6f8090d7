import type {Page} from '@playwright/test';
import {SIGNALS} from '../../models/signals';
import {en} from '../../translation/resources/en';
import {untilStill} from '../screenshots/support/screen';
import {expect, test} from './support/fixtures';

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});

test.beforeEach(async ({phone, page, context}) => {
  await phone.signIn();
  await phone.openTab('More');
  await context.setOffline(true);
  await page.getByRole('button', {name: 'Hand signals'}).click();
});

test('the chart shows 24 different pictures in groups, offline', async ({
  page,
}) => {
  await expect(page.getByText('reminders, not training')).toBeVisible();

  const pictures = new Set<string>();
  for (const signal of SIGNALS) {
    const picture = button(page, en.signals.chart[signal].name).locator('svg');
    await picture.scrollIntoViewIfNeeded();
    expect((await picture.boundingBox()).height).toBeGreaterThan(150);
    pictures.add(await picture.innerHTML());
  }
  expect(pictures.size).toBe(24);
  await expect(page.getByRole('heading', {level: 2})).toHaveText([
    'Basics',
    'Air',
    'Trouble',
    'Moving',
  ]);
});

test('a signal opens larger, and Back returns to its place in the chart', async ({
  page,
}) => {
  await button(page, 'Out of air').click();
  await expect(heading(page, 'Out of air')).toBeInViewport();
  await expect(page.getByText('in front of your throat')).toBeInViewport();
  await expect(page.getByText('I have nothing to breathe')).toBeInViewport();

  await button(page, 'Previous').click();
  await expect(heading(page, 'Low on air')).toBeInViewport();
  await expect(heading(page, 'Out of air')).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(button(page, 'Out of air')).toBeInViewport();
});

test('Next leads through every signal and stops at the last', async ({
  page,
}) => {
  await button(page, 'OK').click();
  await expect(button(page, 'Previous')).toBeDisabled();

  for (const signal of SIGNALS.slice(1)) {
    await button(page, 'Next').click();
    await expect(heading(page, en.signals.chart[signal].name)).toBeInViewport();
  }
  await expect(page.getByText('24 of 24')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
});

test('a signal stays open when the window is resized', async ({page}) => {
  await button(page, 'Out of air').click();
  await expect(heading(page, 'Out of air')).toBeInViewport();

  await page.setViewportSize({width: 600, height: 800});
  await untilStill(page);

  await expect(heading(page, 'Out of air')).toBeInViewport({ratio: 1});
});
