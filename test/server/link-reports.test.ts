import { describe, expect, test } from 'vitest';
import { createLink, createVisitor, getLinkDetail, postLink } from '../support/link-factories';
import {
  createIssue,
  createMeasurement,
  createOwnedProject,
  createPhase,
  createRecord,
  createUploadedPhoto,
  createUploadedReport,
  REPORT_PDF,
} from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushDelete, pushUpdate } from '../support/sync-requests';

const server = await startSuiteServer();

test.each(['project', 'report'] as const)('rejects a %s link to a report with no file', async (kind) => {
  const { owner, project } = await createOwnedProject(server);
  const report = await createRecord(owner, 'reports', { project_id: project.id, title: 'Weekly walk' });

  const response = await postLink(owner, project, { kind, report_id: report.id });

  expect(response.body.error.code).toBe('report_not_uploaded');
});

test('rejects a report that shows what the link hides, and names the conflict', async () => {
  const { owner, project } = await createOwnedProject(server);
  const measurement = await createMeasurement(owner, project);
  const report = await createUploadedReport(owner, project, { manifest: { measurement_ids: [measurement.id] } });

  const response = await postLink(owner, project, { report_id: report.id, show_measurements: false });

  expect(response.body.error).toEqual({
    code: 'report_exceeds_link',
    message: expect.stringContaining(`1 of measurements (${measurement.id})`),
  });
});

describe('a report whose issue later moves to a hidden phase', async () => {
  const { owner, project } = await createOwnedProject(server);
  const issue = await createIssue(owner, project);
  const report = await createUploadedReport(owner, project, { manifest: { issue_ids: [issue.id] } });
  const projectLink = await createLink(owner, project, { report_id: report.id });
  const reportLink = await createLink(owner, project, { kind: 'report', report_id: report.id });
  await pushUpdate(owner, 'issues', issue.id, { phase_id: (await createPhase(owner, project)).id });

  test('is no longer served by a project link', async () => {
    expect((await createVisitor(projectLink).get('/report.pdf')).status).toBe(404);
  });

  test('is reported to members as withheld', async () => {
    expect((await getLinkDetail(owner, projectLink)).report_withheld).toBe(true);
  });

  test('is still served by a report link', async () => {
    expect((await createVisitor(reportLink).get('/report.pdf')).status).toBe(200);
  });
});

describe('a report link', async () => {
  const { owner, project } = await createOwnedProject(server);
  await createIssue(owner, project);
  const photo = await createUploadedPhoto(owner, project);
  const report = await createUploadedReport(owner, project, { title: 'Walk 9/1 "码头"' });
  const visitor = createVisitor(await createLink(owner, project, { kind: 'report', report_id: report.id }));

  test('offers the download', async () => {
    expect((await visitor.get('')).text).toContain('Download report (1 kB)');
  });

  test('serves the uploaded bytes', async () => {
    expect((await visitor.get('/report.pdf')).body).toEqual(REPORT_PDF);
  });

  test("names the file after the report's title and the project", async () => {
    const response = await visitor.get('/report.pdf');

    expect(response.headers['content-disposition']).toContain(
      "filename*=UTF-8''Walk%209%201%20%E7%A0%81%E5%A4%B4%20-%20Dock%20Repair.pdf",
    );
  });

  test.each(['/issues', '/issues/1', '/photos/:id/preview', '/map.json', '/tiles/15/5623/13116'])(
    'answers %s with 404',
    async (path) => {
      expect((await visitor.get(path.replace(':id', photo.id))).status).toBe(404);
    },
  );
});

test.each([
  ['report', 404],
  ['project', 200],
] as const)('after its report is deleted, a %s link answers %i', async (kind, expectedStatus) => {
  const { owner, project } = await createOwnedProject(server);
  const report = await createUploadedReport(owner, project);
  const link = await createLink(owner, project, { kind, report_id: report.id });

  await pushDelete(owner, 'reports', report.id);

  expect((await createVisitor(link).get('')).status).toBe(expectedStatus);
});
