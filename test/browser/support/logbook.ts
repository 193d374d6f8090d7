import type {Page} from '@playwright/test';

/** The steps that a diver takes in the Log and in day entry. */
export function logbookOn(page: Page) {
  const field = (name: string) =>
    page.getByRole('textbox', {name, exact: true});
  const button = (name: string) =>
    page.getByRole('button', {name, exact: true});
  const rows = page.getByRole('button', {name: /^\d+ .* min$/});

  async function fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) {
      await field(name).fill(value);
    }
  }

  return {
    field,
    button,
    fill,
    rows,
    row: (site: string) => rows.filter({hasText: site}),
    press: (name: string) => button(name).last().click(),
    choose: (name: string) => page.getByRole('radio', {name}).last().click(),
    fillDive: (site: string, depth = '18', minutes = '45') =>
      fill({Site: site, 'Max depth': depth, 'Bottom time': minutes}),
  };
}
