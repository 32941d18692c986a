import { type Browser, chromium, type LaunchOptions } from '@playwright/test';
import which from 'which';
import { PrerequisiteError } from './prerequisite-error';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getChromiumOptions(): LaunchOptions {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new PrerequisiteError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'] };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getChromiumOptions());
}
