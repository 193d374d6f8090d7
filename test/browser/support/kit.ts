import {
  addDays,
  localDateAt,
  wholeMonthsBetween,
} from '../../../models/calendar';
import {logbookOn} from './logbook';
import type {Phone} from './phone';

export const inDays = (days: number) => addDays(localDateAt(Date.now()), days);

/** The steps that a diver takes in Gear and Cards. */
export function kitOn(phone: Phone) {
  const {page} = phone;
  const {field, button, fill, press, choose} = logbookOn(page);
  const row = (name: string | RegExp) => page.getByRole('button', {name});
  const monthOf = (date: string) => `${date.slice(0, 7)}-01`;

  return {
    field,
    button,
    fill,
    press,
    choose,
    row,
    text: (text: string | RegExp) =>
      page.getByText(text, {exact: true}).filter({visible: true}),

    /** The message in the same frame as a field's label. */
    errorOf: (label: string) =>
      page.getByText(label, {exact: true}).locator('..').getByRole('alert'),

    /** For a calendar that opens on this month. */
    async pickDate(label: string, date: string) {
      await row(`${label}:`).click();
      const months = wholeMonthsBetween(monthOf(inDays(0)), monthOf(date));
      for (let turn = 0; turn < Math.abs(months); turn++) {
        await press(months < 0 ? 'Previous' : 'Next');
      }
      await press(String(Number(date.slice(8))));
    },

    count: async (type: string) =>
      (await phone.query('SELECT id FROM live_records WHERE type = ?', [type]))
        .length,
  };
}

export async function openKit(phone: Phone, tab: string, edits = []) {
  await phone.seed(edits);
  await phone.signIn();
  await phone.openTab(tab);
  return kitOn(phone);
}
