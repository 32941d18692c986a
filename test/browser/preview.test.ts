import { expect, onTestFinished, test } from 'vitest';
import { createDemoTemplate } from '../../dev/screenshots/demo-template';
import { startPreviewBundler } from '../../dev/screenshots/preview-bundler';
import { openPreviewPhone } from '../../dev/screenshots/preview-phone';
import { walkMainJob } from '../../dev/screenshots/scenarios/main-job';
import { launchChromium } from '../../dev/server/chromium';

/** Includes Metro's first bundle. */
const TIMEOUT_MS = 600_000;

test("a site visit in the preview ends with its issue on the client's page", { timeout: TIMEOUT_MS }, async () => {
  const [template, browser, bundler] = await Promise.all([
    createDemoTemplate(),
    launchChromium(),
    startPreviewBundler(),
  ]);
  const server = await template.startCopy();
  onTestFinished(async () => {
    bundler.stopBundler();
    await browser.close();
    await server.stopServer();
    await template.deleteTemplate();
  });
  const phone = await openPreviewPhone({ browser, previewUrl: bundler.url, server, size: 'regular', role: null });

  await walkMainJob(phone, () => Promise.resolve());

  expect(await phone.page.locator('main').textContent()).toContain('Crack through quay wall');
  expect(phone.errors).toEqual([]);
});
