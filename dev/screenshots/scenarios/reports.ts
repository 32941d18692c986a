import type { Scenario } from '../scenario';

const LINK_LIST_PATTERN = /projects\/.*\/links$/;

const MULTIPLY_PHOTOS_SQL = `
  INSERT INTO photos SELECT (jsonb_populate_record(photo, jsonb_build_object(
    'id', md5(copy::text)::uuid, 'sync_version', last_sync_version + copy, 'media_url', NULL, 'taken_at', 0))).*
  FROM (SELECT * FROM photos ORDER BY taken_at DESC LIMIT 1) AS newest JOIN photos AS photo USING (id),
    workspaces, generate_series(1, 320) AS copy;
  UPDATE workspaces SET last_sync_version = last_sync_version + 320`;

/** Adds two copies of the report, as if a teammate had made them, and makes the Manager a Viewer. */
const SHARE_REPORTS_SQL = `
  INSERT INTO reports SELECT (jsonb_populate_record(report, changes::jsonb || jsonb_build_object(
    'id', md5(copy::text)::uuid, 'sync_version', last_sync_version + copy))).*
  FROM reports AS report, workspaces, (VALUES
    (1, '{"title": "Handover", "file_url": null, "sha256": null, "byte_count": null}'),
    (2, '{"title": "Weekly walk"}')) AS copies (copy, changes);
  UPDATE memberships SET role = 'viewer', sync_version = last_sync_version + 3 FROM workspaces WHERE role = 'manager';
  UPDATE workspaces SET last_sync_version = last_sync_version + 3`;

export default [
  {
    name: 'reports',
    role: 'manager',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.pressControl('Reports');
      await captureState('empty');
      await phone.pressControl('New report');
      await phone.waitForText('Imagery is on this phone');
      await captureState('builder');
      await phone.page.getByLabel('Summary').last().scrollIntoViewIfNeeded();
      await captureState('builder-end');
      await phone.pressControl(/Review$/);
      await captureState('checklist');
      await phone.pressControl('Close');
      const releasePrint = await phone.holdRequests('**/dev/print');
      const releaseUpload = await phone.holdRequests('**/media?*');
      await phone.pressControl('Generate PDF');
      await captureState('generating');
      await releasePrint();
      await phone.page.frameLocator('iframe').locator('canvas').nth(1).waitFor({ timeout: 120_000 });
      await captureState('not-uploaded');
      await phone.pressControl('Create secure link');
      await captureState('secure-link-waiting');
      await releaseUpload();
      await phone.pressControl('Close');
      await phone.waitForText(/pages · .*B$/);
      await captureState('preview');
      await phone.pressControl('Back');
      await captureState('list');
      for (const name of ['Links', 'New link', 'Measurements', 'Report: None', /^Site visit/])
        await phone.pressControl(name);
      await captureState('link-conflict');
      for (const name of ['Close', 'Discard', 'Reports']) await phone.pressControl(name);

      await phone.server.context.database.raw(SHARE_REPORTS_SQL);
      await phone.setDevice({ connection: 'cellular' });
      await phone.waitForText('Handover');
      await captureState('viewer-list');
      await phone.pressControl(/^Handover/);
      await captureState('on-another-phone');
      await phone.pressControl('Back');
      await phone.setDevice({ connection: 'none' });
      await phone.pressControl(/^Weekly walk/);
      await captureState('offline');
      await phone.page.goto(new URL('deleted-report', phone.page.url()).href);
      await phone.waitForText('This report was deleted');
      await captureState('deleted');
    },
  },
  {
    name: 'reports-limit',
    role: 'manager',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.pressControl('Reports');
      await phone.pressControl('New report');
      await phone.page.route('**/dev/print', (route) => route.abort());
      await phone.pressControl('Generate PDF');
      await phone.waitForText('couldn’t be made');
      await captureState('failed');
      await phone.pressControl(/^Choose photos/);
      await captureState('photo-selection');
      await phone.pressControl('Close');
      await phone.server.context.database.raw(MULTIPLY_PHOTOS_SQL);
      await phone.setDevice({ connection: 'cellular' });
      await phone.waitForText('over the limit');
      await captureState('over-300-photos');
    },
  },
  {
    name: 'links',
    role: 'manager',
    async run(phone, captureState) {
      await phone.openProject();
      const releaseRequests = await phone.holdRequests(LINK_LIST_PATTERN);
      await phone.pressControl('Links');
      await captureState('loading');
      await releaseRequests();
      // A new connection repeats the request, which may have timed out during the capture.
      await phone.setDevice({ connection: 'cellular' });
      await phone.waitForText('Last opened');
      await captureState('list');
      await phone.pressControl(/^Harbor/);
      await phone.waitForText('Daily opens');
      await captureState('active');
      await phone.pressControl('QR code');
      await captureState('qr-code');
      await phone.pressControl('Close');
      for (const [stateName, pattern] of Object.entries({
        'never-opened': /Never opened/,
        expired: /Expired/,
        revoked: /Revoked/,
      })) {
        await phone.pressControl('Back');
        await phone.pressControl(pattern);
        await phone.waitForText('Daily opens');
        await captureState(stateName);
      }
      await phone.pressControl('Back');
      await phone.pressControl('New link');
      await captureState('new-link');
      await phone.pressControl('Selected issues');
      await phone.pressControl(/^#14/);
      await captureState('choosing-issues');
      for (const name of ['Done', 'Require a password', 'Create link']) await phone.pressControl(name);
      await captureState('password-missing');
      await phone.setDevice({ connection: 'none' });
      await captureState('new-link-offline');
      for (const name of ['Close', 'Discard']) await phone.pressControl(name);
      await captureState('offline');
    },
  },
  {
    name: 'links-empty',
    role: 'owner',
    async run(phone, captureState) {
      await phone.openProject('Warehouse 4');
      await phone.page.route(LINK_LIST_PATTERN, (route) => route.fulfill({ status: 500 }));
      await phone.pressControl('Links');
      await phone.findControl('Try again').waitFor();
      await captureState('error');
      await phone.page.unroute(LINK_LIST_PATTERN);
      await phone.pressControl('Try again');
      await phone.waitForText('No links yet');
      await captureState('empty');
    },
  },
] satisfies Scenario[];
