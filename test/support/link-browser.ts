import type { BrowserContextOptions, Page } from '@playwright/test';
import { deriveIssuePhotoId, deriveMarkupId } from '@site-inspection/domain/derived-ids';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Phase, Project } from '@site-inspection/domain/records/project';
import { buildAssets } from '@site-inspection/server/scripts/build-assets';
import { afterAll, onTestFinished } from 'vitest';
import { launchChromium } from '../../dev/server/chromium';
import {
  createIssue,
  createMeasurement,
  createOwnedProject,
  createPhase,
  createRecord,
  createUploadedPhoto,
  SITE_CENTER,
} from './record-factories';
import { startSuiteServer } from './suite-server';
import { setPlan } from './team-factories';
import type { TestServer } from './test-server';
import type { TestMember } from './test-users';

const CRACK_LABEL: Shape = { id: 'a', type: 'text', points: [[0.5, 0.5]], color: '#FFD60A', stroke: 8, text: 'crack' };

interface BrowserSuite {
  server: TestServer;
  /** Returns a blank page in a signed-out browser context that closes with the test. */
  createPage: (options?: BrowserContextOptions) => Promise<Page>;
}

/** Starts Chromium and a server with built assets for one Vitest file. Call it at the top level of the file. */
export async function startBrowserSuite(): Promise<BrowserSuite> {
  const server = await startSuiteServer();
  const [browser] = await Promise.all([launchChromium(), buildAssets(server.context.settings.assetDirectory)]);
  afterAll(() => browser.close());
  return {
    server,
    async createPage(options) {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      onTestFinished(() => context.close());
      return context.newPage();
    },
  };
}

/**
 * Creates a Pro project. Issue 1 "Cracked slab" has a before and an after photo and the measurement "Quay length".
 * Issue 2 "Loose bollard" has no phase and no photo. The photo "Gate" belongs to no issue.
 */
export async function createInspectedProject(
  server: TestServer,
): Promise<{ owner: TestMember; project: Project; phase: Phase; photo: Photo }> {
  const { owner, project } = await createOwnedProject(server);
  await setPlan(server, owner, 'pro');
  const phase = await createPhase(owner, project);
  const issue = await createIssue(owner, project, {
    phase_id: phase.id,
    risk: 'high',
    description: 'About 8 mm wide.',
    location_label: 'Berth 2',
    due_date: '2027-01-15',
  });
  await createIssue(owner, project, { title: 'Loose bollard', risk: 'medium', lat: 33.7565, lng: -118.212 });
  for (const stage of ['before', 'after'] as const) {
    const { id } = await createUploadedPhoto(owner, project, {
      ...SITE_CENTER,
      phase_id: phase.id,
      caption: `Slab ${stage} repair`,
    });
    await createRecord(
      owner,
      'issue_photos',
      { issue_id: issue.id, photo_id: id, comparison_stage: stage },
      deriveIssuePhotoId(issue.id, id),
    );
    if (stage === 'before')
      await createRecord(owner, 'markups', { photo_id: id, shapes: [CRACK_LABEL] }, deriveMarkupId(id));
  }
  await createMeasurement(owner, project, { issue_id: issue.id });
  const photo = await createUploadedPhoto(owner, project, { caption: 'Gate', lat: 33.7569, lng: -118.2124 });
  return { owner, project, phase, photo };
}
