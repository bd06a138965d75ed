import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** Launches the Chromium that is installed, with its calls home turned off. */
export function chromiumOptions(): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder: string) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) {
    console.error('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return {
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
  };
}
