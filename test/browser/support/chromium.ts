import {existsSync} from 'node:fs';
import path from 'node:path';
import type {BrowserContextOptions, LaunchOptions} from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_OPTIONS = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
} satisfies BrowserContextOptions;

/** The status bar and the home bar. */
export const SAFE_AREA_INSETS = {top: 44, bottom: 24};

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM_PATH ||
    COMMANDS.flatMap(command =>
      folders.map(folder => path.join(folder, command)),
    ).find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
    );
  }
  return found;
}

export function launchOptions(): LaunchOptions {
  return {executablePath: findChromium(), args: ['--disable-gpu']};
}
