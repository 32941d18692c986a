import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../expo-cli';
import { launchChromium } from '../server/chromium';
import { exitWithError } from '../server/prerequisite-error';
import { writeContactSheet } from './contact-sheet';
import { createDemoTemplate, type DemoTemplate, LENGTHEN_NAMES_SQL } from './demo-template';
import { startPreviewBundler } from './preview-bundler';
import { openPreviewPhone, type PreviewPhone } from './preview-phone';
import type { Scenario } from './scenario';

// Usage: npm run screenshots -- [name filter] [--variants light,dark,small,large]

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const STATES_PER_SHEET = 4;
const SETTLE_INTERVAL_MS = 250;
const MAX_SETTLE_ATTEMPT_COUNT = 8;

/** Light and dark are captured in one run of a scenario. `small` runs it again with long names, `large` with large text. */
const PASSES = [
  { size: 'regular', variants: ['light', 'dark'] },
  { size: 'small', variants: ['small'] },
  { size: 'largeText', variants: ['large'] },
] as const;

interface Pass {
  browser: Browser;
  previewUrl: string;
  template: DemoTemplate;
  size: (typeof PASSES)[number]['size'];
  variants: string[];
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string', default: 'light,dark,small,large' } },
  });
  const scenarios = (await loadScenarios()).filter(({ name }) => new RegExp(positionals[0] ?? '').test(name));
  await mkdir(path.join(OUTPUT_DIRECTORY, 'sheets'), { recursive: true });
  // PREVIEW_URL names a preview that is already running.
  const [template, browser, bundler] = await Promise.all([
    createDemoTemplate(),
    launchChromium(),
    process.env.PREVIEW_URL ? null : startPreviewBundler(),
  ]);
  const previewUrl = bundler?.url ?? String(process.env.PREVIEW_URL);
  try {
    for (const scenario of scenarios) {
      for (const pass of PASSES) {
        const variants = pass.variants.filter((variant) => values.variants.includes(variant));
        if (variants.length > 0)
          await runScenario(scenario, { browser, previewUrl, template, size: pass.size, variants });
      }
    }
  } finally {
    bundler?.stopBundler();
    await browser.close();
    await template.deleteTemplate();
  }
}

async function loadScenarios(): Promise<Scenario[]> {
  const fileNames = await readdir(new URL('scenarios', import.meta.url));
  const modules = await Promise.all(
    fileNames.map((fileName) => import(`./scenarios/${fileName}`) as Promise<{ default: Scenario[] }>),
  );
  return modules.flatMap((module) => module.default);
}

async function runScenario(scenario: Scenario, pass: Pass): Promise<void> {
  const server = await pass.template.startCopy();
  if (pass.size === 'small') await server.context.database.raw(LENGTHEN_NAMES_SQL);
  const phone = await openPreviewPhone({ ...pass, server, role: scenario.role });
  const stateNames: string[] = [];
  const getImagePath = (stateName: string, variant: string): string =>
    path.join(OUTPUT_DIRECTORY, `${scenario.name}.${stateName}.${variant}.png`);

  async function captureState(stateName: string): Promise<void> {
    stateNames.push(stateName);
    for (const variant of pass.variants) {
      await phone.page.emulateMedia({ colorScheme: variant === 'dark' ? 'dark' : 'light' });
      await saveSettledScreenshot(phone, getImagePath(stateName, variant));
    }
  }

  try {
    await scenario.run(phone, captureState);
  } catch (error) {
    phone.errors.push(String(error));
    await captureState('failure');
  }
  await phone.page.context().close();
  await server.stopServer();

  for (const variant of pass.variants) {
    for (let index = 0; index < stateNames.length; index += STATES_PER_SHEET) {
      const sheetPath = path.join(
        OUTPUT_DIRECTORY,
        'sheets',
        `${scenario.name}.${variant}.${index / STATES_PER_SHEET + 1}.png`,
      );
      await writeContactSheet(
        stateNames.slice(index, index + STATES_PER_SHEET).map((stateName) => getImagePath(stateName, variant)),
        sheetPath,
      );
      console.log(path.relative(REPOSITORY_DIRECTORY, sheetPath));
    }
  }
  for (const error of new Set(phone.errors)) console.error(`${scenario.name} (${pass.size}): ${error.slice(0, 800)}`);
  if (phone.errors.length > 0) process.exitCode = 1;
}

/** Repeats the screenshot until two in a row are equal, so that images have loaded. A spinner never settles. */
async function saveSettledScreenshot({ page }: PreviewPhone, imagePath: string): Promise<void> {
  let previousImage: Buffer | null = null;
  for (let attemptCount = 0; attemptCount < MAX_SETTLE_ATTEMPT_COUNT; attemptCount += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ path: imagePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

main().catch(exitWithError);
