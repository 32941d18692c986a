import type { Scenario } from '../scenario';

const MULTIPLY_PHOTOS_SQL = `
  INSERT INTO photos SELECT (jsonb_populate_record(photo, jsonb_build_object(
    'id', md5(copy::text)::uuid, 'sync_version', last_sync_version + copy, 'media_url', NULL, 'taken_at', 0))).*
  FROM (SELECT * FROM photos ORDER BY taken_at DESC LIMIT 1) AS newest JOIN photos AS photo USING (id),
    workspaces, generate_series(1, 320) AS copy;
  UPDATE workspaces SET last_sync_version = last_sync_version + 320`;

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
      const releaseRequests = await phone.holdRequests(/projects\/.*\/links$/);
      await phone.pressControl('Links');
      await captureState('loading');
      await releaseRequests();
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
    },
  },
] satisfies Scenario[];
