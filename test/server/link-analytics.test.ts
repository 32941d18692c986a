import type { ShareLink } from '@site-inspection/domain/api/links';
import { DAY_MS } from '@site-inspection/domain/clock';
import { pino } from 'pino';
import { describe, expect, test } from 'vitest';
import { createLink, createPreview, createVisitor, getLinkDetail } from '../support/link-factories';
import { createOwnedProject, createUploadedReport } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import type { TestMember } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const logLines: string[] = [];
const server = await startSuiteServer({
  settings: { countryHeader: 'X-Country' },
  logger: pino({}, { write: (line) => void logLines.push(line) }),
});
// Noon UTC, ten days after clocks in New York went forward.
server.clock.advanceTime(Date.parse('2040-03-21T12:00Z') - server.clock.getTime());

async function createLinkWithReport(password?: string): Promise<{ owner: TestMember; link: ShareLink }> {
  const { owner, project } = await createOwnedProject(server);
  const report = await createUploadedReport(owner, project);
  return { owner, link: await createLink(owner, project, { report_id: report.id, password }) };
}

function listAccesses(link: ShareLink): Promise<{ visitor_hash: string; country: string | null }[]> {
  return server.context.database('link_accesses').where({ link_id: link.id }).select('*');
}

async function insertOpens(link: ShareLink, isoTimes: string[]): Promise<void> {
  const rows = isoTimes.map((time) => ({ link_id: link.id, at: Date.parse(time), visitor_hash: time, event: 'open' }));
  await server.context.database('link_accesses').insert(rows);
}

describe('daily opens', () => {
  test('cover the 30 days that end today in the time zone', async () => {
    const { owner, link } = await createLinkWithReport();

    const { daily_opens: days } = (await getLinkDetail(owner, link, 'Pacific/Auckland')).analytics;

    expect([days.length, days[0]?.date, days[29]?.date]).toEqual([30, '2040-02-22', '2040-03-22']);
  });

  test.each([
    ['UTC', ['2040-03-19T23:59Z', '2040-03-20T00:00Z'], ['2040-03-19', '2040-03-20']],
    ['Asia/Kathmandu', ['2040-03-19T18:14Z', '2040-03-19T18:15Z'], ['2040-03-19', '2040-03-20']],
    ['America/New_York', ['2040-03-10T04:30Z', '2040-03-13T04:30Z'], ['2040-03-09', '2040-03-13']],
    ['UTC', ['2040-02-20T23:59Z', '2040-02-21T00:00Z'], ['2040-02-21']],
  ])('in %s put %j on %j', async (timeZone, isoTimes, expectedDates) => {
    const { owner, link } = await createLinkWithReport();
    await insertOpens(link, isoTimes);

    const { daily_opens: days } = (await getLinkDetail(owner, link, timeZone)).analytics;

    expect(days.filter((day) => day.open_count > 0)).toEqual(expectedDates.map((date) => ({ date, open_count: 1 })));
  });

  test('reject an unknown time zone', async () => {
    const { owner, link } = await createLinkWithReport();

    const response = await owner.http.get(`/links/${link.id}`).query({ time_zone: 'Mars/Olympus' });

    expect(response.body.error.code).toBe('invalid_input');
  });
});

test('last_opened_at is the time of the latest open', async () => {
  const { owner, link } = await createLinkWithReport();
  await insertOpens(link, ['2040-03-20T10:07Z', '2040-03-01T09:00Z']);

  await createVisitor(link).get('/report.pdf').expect(200);

  expect((await getLinkDetail(owner, link)).last_opened_at).toBe(Date.parse('2040-03-20T10:07Z'));
});

test.each(['', '/open.css'])('a plain fetch of "%s" is not an open', async (path) => {
  const { link } = await createLinkWithReport();

  await createVisitor(link).get(path).expect(200);

  expect(await listAccesses(link)).toEqual([]);
});

test('20 parallel opens from one browser are 20 opens by one visitor', async () => {
  const { owner, link } = await createLinkWithReport();

  await Promise.all(Array.from({ length: 20 }, () => createVisitor(link).post('/opens')));

  expect(await getLinkDetail(owner, link)).toMatchObject({ open_count: 20, analytics: { visitor_count: 1 } });
});

test('another address or another user agent is another visitor', async () => {
  const { owner, link } = await createLinkWithReport();

  await createVisitor(link).post('/opens');
  await createVisitor(link).post('/opens').set('User-Agent', 'Other');
  await createVisitor(link, '203.0.113.8').post('/opens');

  expect((await getLinkDetail(owner, link)).analytics.visitor_count).toBe(3);
});

test('a download is counted, and is not an open', async () => {
  const { owner, link } = await createLinkWithReport();

  await createVisitor(link).get('/report.pdf');

  expect(await getLinkDetail(owner, link)).toMatchObject({ open_count: 0, analytics: { download_count: 1 } });
});

test('a HEAD request is not a download', async () => {
  const { link } = await createLinkWithReport();

  await createVisitor(link).head('/report.pdf').expect(200);

  expect(await listAccesses(link)).toEqual([]);
});

test('a preview records no open and no download', async () => {
  const { owner, link } = await createLinkWithReport();
  const visitor = createVisitor(await createPreview(owner, link));

  await visitor.post('/opens').expect(200);
  await visitor.get('/report.pdf').expect(200);

  expect(await listAccesses(link)).toEqual([]);
});

test('a locked link records no open', async () => {
  const { link } = await createLinkWithReport('harbour gate');

  await createVisitor(link).post('/opens').expect(403);

  expect(await listAccesses(link)).toEqual([]);
});

test.each([
  [{ 'X-Country': 'nz' }, 'NZ'],
  [{ 'X-Country': 'Not a country' }, null],
  [{}, null],
])('the headers %j give the country %s', async (headers, expectedCountry) => {
  const { link } = await createLinkWithReport();

  await createVisitor(link).post('/opens').set(headers);

  expect(await listAccesses(link)).toMatchObject([{ country: expectedCountry }]);
});

test('neither the access row nor the log has the address or the token', async () => {
  const { link } = await createLinkWithReport();
  logLines.length = 0;

  await createVisitor(link, '203.0.113.99').post('/opens');
  await waitUntil(() => logLines.some((line) => line.includes('/l/:token/opens')));

  const storedText = JSON.stringify([logLines, await listAccesses(link)]);
  expect(storedText).not.toContain('203.0.113.99');
  expect(storedText).not.toContain(link.url.slice(-32));
});

test("a visitor's hash changes on the next day", async ({ onTestFinished }) => {
  const { link } = await createLinkWithReport();
  await createVisitor(link).post('/opens');

  server.clock.advanceTime(DAY_MS);
  onTestFinished(() => server.clock.advanceTime(-DAY_MS));
  await createVisitor(link).post('/opens');

  expect(new Set((await listAccesses(link)).map((access) => access.visitor_hash)).size).toBe(2);
});
