import {z} from 'zod';
import {LANGUAGES} from '../../models/language';
import {atFullLength, untilStill} from './support/screen';
import {walkTours} from './support/tour';

function listSetting<Item>(
  name: string,
  fallback: string,
  item: z.ZodType<Item>,
) {
  return z.array(item).parse((process.env[name] || fallback).split(','));
}

const widths = listSetting('WIDTHS', '390', z.coerce.number());
const themes = listSetting('THEMES', 'light,dark', z.enum(['light', 'dark']));
const languages = listSetting('LANGUAGES', 'en', z.enum(LANGUAGES));

walkTours(languages, async ({page, language, name}) => {
  const viewport = page.viewportSize();

  async function takePicture(variant: string) {
    await untilStill(page);
    await page.screenshot({
      path: `screenshots/${name}.${language}.${variant}.png`,
    });
  }

  for (const width of widths) {
    await page.setViewportSize({...viewport, width});
    for (const colorScheme of themes) {
      await page.emulateMedia({colorScheme});
      await takePicture(`${width}.${colorScheme}`);
      await atFullLength(page, () =>
        takePicture(`${width}.${colorScheme}.full`),
      );
    }
  }
  await page.setViewportSize(viewport);
});
