import { describe, expect, test } from 'vitest';
import {
  AUTHOR_ID,
  buildIssue,
  buildIssuePhoto,
  buildMeasurement,
  buildPhase,
  buildPhoto,
  buildPhotos,
} from '../../../../../../test/support/content-builders';
import { buildModel } from '../../../../../../test/support/report-builders';

const survey = buildPhase('Survey', 0);
const demolition = buildPhase('Demolition', 1);
const phases = [survey, demolition];
const demolitionOnly = { phase_ids: [demolition.id], include_null_phase: false };

describe('filters', () => {
  const issues = [
    buildIssue({ number: 1, phase_id: survey.id, risk: 'low', assignee_id: AUTHOR_ID }),
    buildIssue({ number: 2, phase_id: demolition.id, risk: 'critical', status: 'closed' }),
    buildIssue({ number: 3, risk: 'high', created_at: new Date('2027-01-02T12:00').getTime() }),
  ];

  test.each<[string, Parameters<typeof buildModel>[1], number[]]>([
    ['nothing, most urgent first', {}, [3, 1, 2]],
    ['phase', demolitionOnly, [2]],
    ['null phase', { phase_ids: [] }, [3]],
    ['status', { statuses: ['closed'] }, [2]],
    ['risk', { risks: ['low', 'high'] }, [3, 1]],
    ['assignee', { assignee_ids: [AUTHOR_ID] }, [1]],
    ['inclusive date range', { start_date: '2027-01-02', end_date: '2027-01-02' }, [3]],
  ])('filters issues by %s', (_name, filters, expectedNumbers) => {
    const model = buildModel({ phases, issues }, filters);

    expect(model.content.issues.map((issue) => issue.number)).toEqual(expectedNumbers);
  });

  test('keeps a photo whose issue is in an excluded phase', () => {
    const issue = buildIssue({ phase_id: survey.id });
    const photo = buildPhoto({ phase_id: demolition.id });

    const model = buildModel(
      { phases, issues: [issue], photos: [photo], issuePhotos: [buildIssuePhoto(issue, photo)] },
      demolitionOnly,
    );

    expect(model.content).toMatchObject({ issues: [], photos: [photo], issuePhotos: [] });
  });

  test('omits the photo of an issue that the status filter excludes', () => {
    const issue = buildIssue({ status: 'closed' });
    const photo = buildPhoto();

    const model = buildModel(
      { issues: [issue], photos: [photo], issuePhotos: [buildIssuePhoto(issue, photo)] },
      { statuses: ['open'] },
    );

    expect(model.content.photos).toEqual([]);
  });

  test('dates a photo by the local day where it was taken', () => {
    const photo = buildPhoto({ taken_at: Date.parse('2027-01-09T02:00Z'), utc_offset_minutes: -480 });

    expect(buildModel({ photos: [photo] }, { end_date: '2027-01-08' }).content.photos).toEqual([photo]);
  });

  test('gives an attached measurement the phase of its issue', () => {
    const issue = buildIssue({ phase_id: survey.id });
    const measurements = [buildMeasurement({ issue_id: issue.id, phase_id: demolition.id })];

    expect(buildModel({ phases, issues: [issue], measurements }, demolitionOnly).content.measurements).toEqual([]);
  });

  test('omits photos and measurements when their toggles are off', () => {
    const model = buildModel(
      { photos: [buildPhoto()], measurements: [buildMeasurement()] },
      { include_photos: false, include_measurements: false },
    );

    expect(model).toMatchObject({ coverPhoto: null, manifest: { photo_ids: [], measurement_ids: [] } });
  });
});

describe('photo limit', () => {
  test.each([
    [300, 0],
    [301, 1],
  ])('of %i photos, omits %i', (photoCount, expectedCount) => {
    const model = buildModel({ photos: buildPhotos(photoCount) });

    expect([model.content.photos.length, model.overLimitPhotoCount]).toEqual([300, expectedCount]);
  });

  test('prefers an old linked photo to newer unlinked ones', () => {
    const issue = buildIssue();
    const photo = buildPhoto({ taken_at: 0 });

    const model = buildModel({
      issues: [issue],
      photos: [...buildPhotos(300), photo],
      issuePhotos: [buildIssuePhoto(issue, photo)],
    });

    expect(model.manifest.photo_ids).toContain(photo.id);
  });

  test('keeps a photo of each issue when one issue has 300', () => {
    const [criticalIssue, lowIssue] = [buildIssue({ risk: 'critical' }), buildIssue({ risk: 'low' })];
    const [criticalPhotos, lowPhoto] = [buildPhotos(300), buildPhoto()];
    const issuePhotos = [
      ...criticalPhotos.map((photo) => buildIssuePhoto(criticalIssue, photo)),
      buildIssuePhoto(lowIssue, lowPhoto),
    ];

    const model = buildModel({ issues: [criticalIssue, lowIssue], photos: [...criticalPhotos, lowPhoto], issuePhotos });

    expect(model.manifest.photo_ids).toContain(lowPhoto.id);
  });

  test('counts the photos that a selection omits', () => {
    const photo = buildPhoto();

    const model = buildModel({ photos: [photo, ...buildPhotos(2)] }, {}, { selectedPhotoIds: [photo.id] });

    expect(model).toMatchObject({ deselectedPhotoCount: 2, manifest: { photo_ids: [photo.id] } });
  });

  test('estimates a full report at under 20 MB', () => {
    expect(buildModel({ photos: buildPhotos(300) }).estimatedByteCount).toBe(18_080_000);
  });
});

describe('cover photo', () => {
  const photo = buildPhoto({ phase_id: survey.id, width: 600, height: 800 });

  test('is the chosen photo', () => {
    expect(buildModel({ phases, photos: [buildPhoto(), photo] }, {}, { coverPhotoId: photo.id }).coverPhoto).toBe(
      photo,
    );
  });

  test("is by default a portrait photo of no issue rather than an issue's landscape photo", () => {
    const [issue, issuePhoto] = [buildIssue(), buildPhoto()];
    const issuePhotos = [buildIssuePhoto(issue, issuePhoto)];

    expect(buildModel({ phases, issues: [issue], photos: [issuePhoto, photo], issuePhotos }).coverPhoto).toBe(photo);
  });

  test('is the first photo of the manifest', () => {
    const { manifest } = buildModel({ phases, photos: [buildPhoto(), photo] }, {}, { coverPhotoId: photo.id });

    expect(manifest.photo_ids[0]).toBe(photo.id);
  });

  test('is never a photo that the filters exclude', () => {
    expect(buildModel({ phases, photos: [photo] }, demolitionOnly, { coverPhotoId: photo.id }).coverPhoto).toBeNull();
  });
});

describe('manifest', () => {
  test('has the status of an issue that the report omits', () => {
    const issue = buildIssue({ phase_id: survey.id, status: 'resolved' });

    const { manifest } = buildModel({ phases, issues: [issue] }, demolitionOnly);

    expect(manifest).toMatchObject({ issue_ids: [], issue_statuses: { [issue.id]: 'resolved' } });
  });

  test.each([
    [null, true],
    [survey.id, false],
  ])('sets include_null_phase from the shown records (case %#)', (phaseId, expectedValue) => {
    const { manifest } = buildModel({ phases, photos: [buildPhoto({ phase_id: phaseId })] });

    expect(manifest.include_null_phase).toBe(expectedValue);
  });
});
