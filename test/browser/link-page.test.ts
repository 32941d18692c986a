import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect as expectPage } from '@playwright/test';
import type { CreateLinkRequest, ShareLink } from '@site-inspection/domain/api/links';
import { describe, expect, test } from 'vitest';
import { createInspectedProject, startBrowserSuite } from '../support/link-browser';
import { createLink, getLinkDetail, revokeLink } from '../support/link-factories';
import { createIssue, createOwnedProject, createUploadedReport, SITE_CENTER } from '../support/record-factories';
import { waitUntil } from '../support/wait-until';

const expectLocator = expectPage.configure({ timeout: 20_000 });
const { server, createPage } = await startBrowserSuite();
const { owner, project, phase } = await createInspectedProject(server);
const sharedLink = await createProjectLink();

function createProjectLink(fields: Partial<CreateLinkRequest> = {}): Promise<ShareLink> {
  return createLink(owner, project, { phase_ids: [phase.id], ...fields });
}

async function getOpenCount(link: ShareLink): Promise<number> {
  return (await getLinkDetail(owner, link)).open_count;
}

test('acceptance check 10: public link', async () => {
  const link = await createProjectLink({ show_measurements: false });
  const page = await createPage();
  const measurementTraces = page.getByText(/measurement|Quay length|111\.20/i).or(page.locator('.map-measurement'));

  await page.goto(link.url);
  await expectLocator(page.getByRole('heading', { level: 2 })).toHaveText(['#1 Cracked slab', '#2 Loose bollard']);
  await expectLocator(page.locator('.map-pin')).toHaveCount(2);
  await expectLocator(measurementTraces).toHaveCount(0);

  await page.getByRole('link', { name: '#1 Cracked slab' }).click();
  await expectLocator(page.locator('.map-pin')).toHaveCount(1);
  await expectLocator(measurementTraces).toHaveCount(0);
  expect(await waitUntil(() => getOpenCount(link))).toBe(1);
});

test('acceptance check 11: revoke', async () => {
  const link = await createProjectLink();
  const page = await createPage();
  await page.goto(link.url);
  await expectLocator(page.getByRole('heading', { level: 1 })).toHaveText('Dock Repair');

  await revokeLink(owner, link);
  await page.reload();

  await expectLocator(page.getByRole('heading', { level: 1 })).toHaveText('Link unavailable');
});

test('going back to the first page is not another open', async () => {
  const link = await createProjectLink();
  const page = await createPage();
  await page.goto(link.url);
  await page.getByRole('link', { name: 'Photos · 3' }).click();

  await page.goBack({ waitUntil: 'networkidle' });

  expect(await waitUntil(() => getOpenCount(link))).toBe(1);
});

test('the page, its map and its lightbox load from one origin with no error or policy violation', async () => {
  const page = await createPage();
  const origins = new Set<string>();
  const errors: string[] = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => errors.push(message.text()));

  await page.goto(`${sharedLink.url}/issues/1`);
  await page.getByRole('button', { name: '#1 Cracked slab' }).click();
  await page.getByRole('link', { name: 'Slab before repair' }).click();
  await page.getByRole('dialog').waitFor();

  expect({ origins: [...origins], errors }).toEqual({ origins: [server.url], errors: [] });
});

test("the page's scripts total less than 350 kB", () => {
  const { assetDirectory } = server.context.settings;

  const byteCount = readdirSync(assetDirectory)
    .filter((fileName) => fileName.endsWith('.js'))
    .reduce((sum, fileName) => sum + statSync(path.join(assetDirectory, fileName)).size, 0);

  expect(byteCount).toBeLessThan(350_000);
});

test('a filter narrows both the list and the map', async () => {
  const page = await createPage();
  await page.goto(sharedLink.url);

  await page.getByText('Risk', { exact: true }).click();
  await page.getByRole('link', { name: 'Medium' }).click();

  await expectLocator(page.getByRole('heading', { level: 2 })).toHaveText(['#2 Loose bollard']);
  await expectLocator(page.locator('.map-pin')).toHaveText(['2']);
});

describe('the map', () => {
  test('leads from a pin to its issue', async () => {
    const page = await createPage();
    await page.goto(sharedLink.url);
    const map = page.getByRole('region', { name: 'Site map' });

    await map.getByRole('button', { name: '#2 Loose bollard' }).click();
    await map.getByRole('link', { name: '#2 Loose bollard' }).click();

    await expectLocator(page.getByRole('heading', { level: 1 })).toHaveText('#2 Loose bollard');
  });

  test('leads from a photo marker to the photos taken there', async () => {
    const page = await createPage();
    await page.goto(`${sharedLink.url}/photos`);

    await page.getByRole('link', { name: '2 photos taken here' }).click();

    await expectLocator(page.getByText('2 matching photos')).toBeVisible();
  });

  test('labels an allowed measurement', async () => {
    const page = await createPage();

    await page.goto(sharedLink.url);

    await expectLocator(page.locator('.map-label')).toHaveText('111.20 m');
  });

  test('lists all issues that share one position', async () => {
    const site = await createOwnedProject(server);
    await createIssue(site.owner, site.project, { title: 'Ground floor' });
    await createIssue(site.owner, site.project, { title: '<b>Roof</b>' });
    const page = await createPage();
    await page.goto((await createLink(site.owner, site.project)).url);

    await page.getByRole('button', { name: '2 issues' }).click();

    await expectLocator(page.locator('.popup-issues a')).toHaveText(['#1 Ground floor', '#2 <b>Roof</b>']);
  });

  test('says so if its data does not load', async () => {
    const page = await createPage();
    await page.route('**/map.json*', (route) => route.abort());

    await page.goto(sharedLink.url);

    await expectLocator(page.getByRole('alert')).toContainText('The map could not be loaded');
  });
});

test('before and after photos lie side by side on a small phone', async () => {
  const page = await createPage({ viewport: { width: 320, height: 568 } });
  await page.goto(`${sharedLink.url}/issues/1`);

  const beforeBox = await page.getByAltText('Slab before repair').boundingBox();
  const afterBox = await page.getByAltText('Slab after repair').boundingBox();

  expect([beforeBox, afterBox]).toMatchObject([
    { x: 16, width: 140 },
    { x: 164, width: 140 },
  ]);
});

test('the lightbox draws the markup exactly over the photo', async () => {
  const page = await createPage();
  await page.goto(`${sharedLink.url}/photos`);

  await page.getByRole('link', { name: 'Slab before repair' }).click();

  const image = page.getByRole('dialog').getByAltText('Slab before repair');
  await image.waitFor();
  expect(await page.getByRole('dialog').locator('.markup').boundingBox()).toEqual(await image.boundingBox());
});

test('dates are in the time zone of the visitor', async () => {
  const link = await createProjectLink({ expires_at: Date.parse('2090-02-09T02:00Z') });
  const page = await createPage({ timezoneId: 'America/Los_Angeles' });

  await page.goto(link.url);

  await expectLocator(page.getByRole('banner')).toContainText('Link expires 8 February 2090');
});

test('"Download report" saves the PDF', async () => {
  const report = await createUploadedReport(owner, project);
  const page = await createPage();
  await page.goto((await createProjectLink({ report_id: report.id })).url);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download report' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Weekly walk - Dock Repair.pdf');
});

describe('without JavaScript', () => {
  test('the password leads to the requested issue', async () => {
    const link = await createProjectLink({ password: 'harbour gate' });
    const page = await createPage({ javaScriptEnabled: false });
    await page.goto(`${link.url}/issues/1`);

    await page.getByLabel('Password').fill('harbour gate');
    await page.getByRole('button', { name: 'Open link' }).click();

    await expectLocator(page.getByRole('heading', { level: 1 })).toHaveText('#1 Cracked slab');
  });

  test('a static map shows the pins', async () => {
    const page = await createPage({ javaScriptEnabled: false });

    await page.goto(sharedLink.url);

    await expectLocator(page.locator('.static-map .pin')).toHaveText(['2', '1']);
  });

  test('loading the link is one open', async () => {
    const link = await createProjectLink();
    const page = await createPage({ javaScriptEnabled: false });

    await page.goto(link.url);

    expect(await getOpenCount(link)).toBe(1);
  });
});

test('a cluster that no zoom separates opens its issues at the highest zoom', async () => {
  const denseSite = await createOwnedProject(server);
  const latitudes = [SITE_CENTER.lat + 0.001, SITE_CENTER.lat + 0.00002, ...Array<number>(60).fill(SITE_CENTER.lat)];
  for (const lat of latitudes) await createIssue(denseSite.owner, denseSite.project, { lat, lng: SITE_CENTER.lng });
  const page = await createPage();
  await page.goto((await createLink(denseSite.owner, denseSite.project)).url);

  await expectLocator(async () => {
    await page.locator('.map-cluster').click();
    expect(await page.locator('.leaflet-popup').count()).toBe(1);
  }).toPass({ timeout: 20_000 });
});
