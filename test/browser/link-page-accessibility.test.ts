import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from 'vitest';
import { createInspectedProject, startBrowserSuite } from '../support/link-browser';
import { createLink, createPreview, createVisitor, submitPassword } from '../support/link-factories';
import { createUploadedReport } from '../support/record-factories';

const { server, createPage } = await startBrowserSuite();
const { owner, project, phase, photo } = await createInspectedProject(server);
const report = await createUploadedReport(owner, project, { summary: 'Two items need an engineer.' });
const link = await createLink(owner, project, { phase_ids: [phase.id], report_id: report.id });
const emptyLink = await createLink(owner, project, { include_null_phase: false });
const reportLink = await createLink(owner, project, { kind: 'report', report_id: report.id });
const protectedLink = await createLink(owner, project, { password: 'harbour gate' });
const lockedLink = await createLink(owner, project, { password: 'harbour gate' });
const preview = await createPreview(owner, link);
await Promise.all(Array.from({ length: 5 }, () => submitPassword(createVisitor(lockedLink, '127.0.0.1'), 'wrong')));

interface PageState {
  name: string;
  url: string;
  enterState?: (page: Page) => Promise<void>;
  /** Matches an element that is visible once the state is complete. */
  selector: string;
}

const PAGE_STATES: PageState[] = [
  { name: 'issue list', url: link.url, selector: '.map-pin' },
  {
    name: 'filter menu',
    url: `${link.url}/issues?risk=high`,
    enterState: (page) => page.click('summary'),
    selector: '.menu',
  },
  { name: 'no matching issues', url: `${link.url}/issues?risk=low`, selector: 'text=No matching issues' },
  {
    name: 'preview with a pin popup',
    url: preview.url,
    enterState: (page) => page.click('.map-pin-2'),
    selector: '.popup-issues',
  },
  { name: 'issue', url: `${link.url}/issues/1`, selector: '.map-pin' },
  { name: 'gallery', url: `${link.url}/photos`, selector: '.map-badge' },
  {
    name: 'lightbox',
    url: `${link.url}/issues/1`,
    enterState: (page) => page.click('.photo-item a'),
    selector: '.pswp__caption a',
  },
  { name: 'photo', url: `${link.url}/photos/${photo.id}`, selector: '.map-badge' },
  { name: 'measurements', url: `${link.url}/measurements`, selector: '.map-label' },
  { name: 'no issues', url: emptyLink.url, selector: 'text=No issues to show' },
  { name: 'no photos', url: `${emptyLink.url}/photos`, selector: 'text=No photos to show' },
  { name: 'not found', url: `${link.url}/issues/99`, selector: 'text=See what was shared' },
  { name: 'report', url: reportLink.url, selector: 'text=Download report' },
  { name: 'password', url: protectedLink.url, selector: 'text=Open link' },
  { name: 'wrong password', url: protectedLink.url, enterState: submitWrongPassword, selector: 'text=Wrong password' },
  { name: 'locked out', url: lockedLink.url, selector: 'text=Try again in' },
  { name: 'unavailable', url: `${server.url}/l/unknown`, selector: 'h1:text("Link unavailable")' },
];

async function submitWrongPassword(page: Page): Promise<void> {
  await page.getByLabel('Password').fill('wrong');
  await page.getByRole('button', { name: 'Open link' }).click();
}

async function listViolations(page: Page): Promise<string[]> {
  // The page has no frames, so the legacy mode checks the same rules without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.each(PAGE_STATES)(
  'axe finds no violation, on a light desktop or a dark phone, in $name',
  async ({ url, enterState, selector }) => {
    const page = await createPage({ colorScheme: 'light' });
    await page.goto(url);
    await enterState?.(page);
    await page.locator(selector).first().waitFor();

    const light = await listViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize({ width: 390, height: 844 });
    const dark = await listViolations(page);

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  },
);
