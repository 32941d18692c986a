import type { Photo } from '@site-inspection/domain/records/photo';
import { IMPERIAL_UNITS } from '@site-inspection/domain/units';
import {
  type GeneratedReport,
  generateReportPdf,
  type GenerateReportOptions,
} from '@site-inspection/mobile/src/features/reports/document/generate-report-pdf';
import { getPaperSize } from '@site-inspection/mobile/src/features/reports/document/page-layout';
import type { ReportModel } from '@site-inspection/mobile/src/features/reports/document/report-model';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  buildBaselineReport,
  buildIssue,
  buildIssuePhoto,
  buildMarkup,
  buildMeasurement,
  buildPhase,
  buildPhoto,
  buildPhotos,
} from '../support/content-builders';
import { type PdfContent, readPdf } from '../support/pdf-content';
import { buildModel, REPORT_DETAILS } from '../support/report-builders';
import { startReportPrinter } from '../support/report-printer';
import { createJpeg } from '../support/test-images';

const [RED, GREEN, TILE_COLOR] = ['#f00', '#0f0', '#00f'];

const { options, stopPrinter } = await startReportPrinter();
afterAll(stopPrinter);
const tileJpeg = await createJpeg({ width: 256, height: 256, color: TILE_COLOR });
const imagery = {
  attribution: 'Test imagery',
  maxZoom: 18,
  readTile: () => Promise.resolve(tileJpeg.toString('base64')),
};

function getPhotoUri(photo: Photo): Promise<string> {
  return Promise.resolve(`${options.files.documentDirectory}${photo.id}.jpg`);
}

async function createPhotoFile(color: string, fields: Partial<Photo> = {}): Promise<Photo> {
  const photo = buildPhoto(fields);
  await options.files.writeBytes(await getPhotoUri(photo), await createJpeg({ width: 80, height: 60, color }));
  return photo;
}

async function printReport(
  model: ReportModel,
  overrides: Partial<GenerateReportOptions> = {},
): Promise<PdfContent & GeneratedReport> {
  const result = await generateReportPdf({ ...options, model, imagery, getPhotoUri, ...overrides });
  return { ...result, ...(await readPdf(await options.files.readBytes(options.outputUri))) };
}

test('acceptance check 9: filtered PDF', async () => {
  const [demolition, rebuild] = [buildPhase('Demolition'), buildPhase('Rebuild')];
  const crack = buildIssue({ phase_id: demolition.id, title: 'Cracked wall' });
  const rail = buildIssue({ phase_id: rebuild.id, title: 'Loose rail', number: 2 });
  const crackPhoto = await createPhotoFile(RED, { phase_id: demolition.id, caption: 'Wall base' });
  const railPhoto = await createPhotoFile(GREEN, { phase_id: rebuild.id, caption: 'Rail bracket' });
  const content = {
    phases: [demolition, rebuild],
    issues: [crack, rail],
    photos: [crackPhoto, railPhoto],
    issuePhotos: [buildIssuePhoto(crack, crackPhoto), buildIssuePhoto(crack, railPhoto)],
    measurements: [
      buildMeasurement({ issue_id: crack.id, label: 'Crack length' }),
      buildMeasurement({ issue_id: rail.id, label: 'Rail length' }),
    ],
  };

  const pdf = await printReport(buildModel(content, { phase_ids: [demolition.id] }));

  expect(pdf.text).toMatch(/Covers phase Demolition;.*Test imagery.*Cracked wall.*Wall base.*Crack length 55\.60 m/);
  expect(pdf.text).not.toMatch(/rail|Rebuild/i);
  expect(new Set(pdf.imageColors)).toEqual(new Set([RED, TILE_COLOR]));
});

test.each([
  ['no tile pack', null],
  ['no tile', { ...imagery, readTile: () => Promise.resolve(null) }],
])('prints the coordinates table and its note with %s', async (_name, missingImagery) => {
  const pdf = await printReport(buildModel({ issues: [buildIssue()] }), { imagery: missingImagery });

  expect(pdf.text).toMatch(/no satellite imagery was available.*1 Cracked slab 33\.75600, −118\.21300/);
});

test('prints an empty report as a cover and a map of the site', async () => {
  const pdf = await printReport(buildModel({}));

  expect(pdf.pageTexts).toEqual([
    expect.stringContaining('0 Issues'),
    expect.stringMatching(/Test imagery.*no issues/),
  ]);
});

test.each([
  ['GB', 595, 842],
  ['US', 612, 792],
])('uses the paper size of region %s', async (regionCode, width, height) => {
  const pdf = await printReport(buildModel({}), {
    details: { ...REPORT_DETAILS, paperSize: getPaperSize(regionCode) },
  });

  expect(pdf.pageSize).toEqual({ width: expect.closeTo(width, -0.5), height: expect.closeTo(height, -0.5) });
});

test("prints measurements in the author's units", async () => {
  const pdf = await printReport(buildModel({ measurements: [buildMeasurement()] }), {
    details: { ...REPORT_DETAILS, units: IMPERIAL_UNITS },
  });

  expect(pdf.text).toContain('182.41 ft');
});

describe('text in any script', () => {
  const texts = ['<b>&"', '码头裂缝', 'รอยแตก'];
  let pdf: PdfContent;
  beforeAll(async () => {
    const issues = [buildIssue({ description: [...texts, 'جدار'].join('\n') })];
    pdf = await printReport(buildModel({ issues }), {
      details: { ...REPORT_DETAILS, title: [...texts, 'جدار'].join(' ') },
    });
  });

  test.each(texts)('prints %s as typed in an issue', (text) => {
    expect(/No due date(.*)Dock Repair/.exec(pdf.text)?.[1]).toContain(text);
  });

  test.each(texts)('prints %s as typed in the footer', (text) => {
    expect(pdf.text.split('Dock Repair').at(-1)).toContain(text);
  });

  test('prints Arabic from right to left', () => {
    // PDF.js returns the runs from left to right, with each letter in its joined form.
    const runs = pdf.textItems.map(({ text }) => text.normalize('NFKC')).reverse();

    // The title, the description and three footers.
    expect(runs.join('').match(/جدار/g)).toHaveLength(5);
  });
});

describe('an issue with a long description and 75 photos, printed in chunks', () => {
  const fractions: number[] = [];
  let pdf: PdfContent;
  beforeAll(async () => {
    const issue = buildIssue({ description: `${'The slab has dropped. '.repeat(440)}Last sentence.` });
    const photos = await Promise.all(Array.from({ length: 75 }, () => createPhotoFile(RED)));
    const issuePhotos = photos.map((photo) => buildIssuePhoto(issue, photo));
    pdf = await printReport(buildModel({ issues: [issue], photos, issuePhotos }), {
      onProgress: (fraction) => fractions.push(fraction),
    });
  });

  test('numbers every page', () => {
    expect(pdf.text.match(/Page \d+ of \d+/g)).toEqual(
      Array.from({ length: 10 }, (_value, index) => `Page ${index + 1} of 10`),
    );
  });

  test('has no page with only a footer', () => {
    expect(pdf.pageTexts.filter((text) => text.startsWith('Dock Repair · Weekly walk'))).toEqual([]);
  });

  test('names the issue on a page that continues its photos', () => {
    expect(pdf.pageTexts.at(-1)).toMatch(/^#1 Cracked slab \(continued\)/);
  });

  test('prints the description to its end', () => {
    expect(pdf.text).toContain('Last sentence.');
  });

  test('draws each photo on exactly one page, besides the cover', () => {
    expect(pdf.imageColors.filter((color) => color === RED)).toHaveLength(76);
  });

  test('reports progress that rises to 1', () => {
    expect(fractions).toEqual([...fractions.filter((fraction) => fraction < 1).sort((a, b) => a - b), 1]);
  });
});

test("repeats a table's header on each of its pages", async () => {
  const title = 'Roof membrane split at the seam between the second and third vent stacks';
  const issues = Array.from({ length: 30 }, (_value, index) =>
    buildIssue({ number: index + 1, title, location_label: 'Roof' }),
  );

  const pdf = await printReport(buildModel({ issues }, { include_map: false }));

  expect(pdf.pageTexts.slice(1, 4).map((text) => text.slice(0, text.indexOf('Status')))).toEqual([
    'Issues No. Issue Location Risk ',
    'No. Issue Location Risk ',
    'No. Issue Location Risk ',
  ]);
});

test('opens a progress report with its four groups, whatever the status filter', async () => {
  const newIssue = buildIssue({ title: 'Loose rail' });
  const fixedIssue = buildIssue({ title: 'Pothole', status: 'resolved' });
  const reopenedIssue = buildIssue({ title: 'Roof leak' });
  const overdueIssue = buildIssue({ title: 'Blocked drain', due_date: '2027-01-07' });
  const baseline = buildBaselineReport([
    { ...fixedIssue, status: 'open' },
    { ...reopenedIssue, status: 'closed' },
    overdueIssue,
  ]);
  const photo = await createPhotoFile(RED, { caption: 'Patched lane' });
  const content = {
    issues: [newIssue, fixedIssue, reopenedIssue, overdueIssue],
    photos: [photo],
    issuePhotos: [buildIssuePhoto(fixedIssue, photo)],
  };

  const pdf = await printReport(
    buildModel(content, { statuses: ['in_progress'], baseline_report_id: baseline.id }, { reports: [baseline] }),
  );

  const progressText = pdf.text.slice(0, pdf.text.indexOf('Site overview'));
  expect(progressText.match(/\w+ issues|Loose rail|Pothole|Patched lane|Roof leak|Blocked drain/g)?.join(', ')).toBe(
    'New issues, Loose rail, Fixed issues, Pothole, Patched lane, Reopened issues, Roof leak, Overdue issues, Blocked drain',
  );
});

test('prints a before and after pair side by side', async () => {
  const issue = buildIssue();
  const [before, after] = [await createPhotoFile(RED), await createPhotoFile(GREEN)];
  const issuePhotos = [buildIssuePhoto(issue, after, 'after'), buildIssuePhoto(issue, before, 'before')];

  const pdf = await printReport(
    buildModel({ issues: [issue], photos: [after, before], issuePhotos }, { include_map: false }),
  );

  const badges = pdf.textItems.filter(({ text }) => text === 'Before' || text === 'After');
  expect(badges).toMatchObject([{ text: 'Before' }, { text: 'After', y: badges[0]?.y }]);
  expect(pdf.imageColors.slice(-2)).toEqual([RED, GREEN]);
});

test('draws markup over its photo', async () => {
  const photo = await createPhotoFile(RED);
  const markup = buildMarkup(photo, [
    { id: 'label', type: 'text', points: [[0.5, 0.5]], color: '#FFD60A', stroke: 8, text: 'hairline' },
  ]);

  expect((await printReport(buildModel({ photos: [photo], markups: [markup] }))).text).toContain('hairline');
});

test('says on the cover how many photos were left out, and why', async () => {
  const photos = buildPhotos(3);
  const model = buildModel({ photos }, {}, { selectedPhotoIds: photos.slice(1).map((photo) => photo.id) });

  const pdf = await printReport({ ...model, overLimitPhotoCount: 4 }, { getPhotoUri: () => Promise.resolve(null) });

  expect(pdf.pageTexts[0]).toContain(
    '4 photos were left out, because a report holds at most 300. 1 photo was left out by the author. 2 photos were not on the phone',
  );
});

test('prints a notice instead of a photo whose file cannot be read', async () => {
  const photo = buildPhoto();

  const pdf = await printReport(buildModel({ photos: [photo] }));

  expect(pdf).toMatchObject({
    text: expect.stringContaining('This photo could not be read'),
    photoFailures: [{ photoId: photo.id }],
  });
});

test('writes no file when it is cancelled', async () => {
  const controller = new AbortController();
  const outputUri = `${options.files.documentDirectory}cancelled.pdf`;

  const result = printReport(buildModel({}), {
    outputUri,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(await options.files.getByteCount(outputUri)).toBeNull();
});

test('leaves no temporary file', async () => {
  await printReport(buildModel({ photos: [await createPhotoFile(RED)] }));

  expect(await options.files.listFiles(options.files.cacheDirectory)).toEqual([]);
});
