import type { Scenario } from '../scenario';

export default [
  {
    name: 'projects',
    role: 'owner',
    async run(phone, captureState) {
      await phone.waitForText('Dock Repair');
      await captureState('list');
      await phone.pressControl('Archived');
      await captureState('archived');
      await phone.pressControl('Search');
      await phone.fillField('Name, address or client', 'terminal');
      await captureState('search');
      await phone.fillField('Name, address or client', 'tunnel');
      await captureState('no-results');
    },
  },
  {
    name: 'project-loading',
    role: 'manager',
    async run(phone, captureState) {
      await phone.waitForText('Dock Repair');
      await phone.page.evaluate(() => (window.previewStalledTables = ['markups', 'reports']));
      await phone.openProject();
      await captureState('gallery');
      for (const tabName of ['Map', 'Issues', 'Reports']) {
        await phone.pressControl(tabName);
        await captureState(tabName.toLowerCase());
      }
    },
  },
  {
    name: 'project-settings',
    role: 'owner',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.pressControl('More');
      await phone.pressControl('Project settings');
      await captureState('overview');
      await phone.pressControl(/^Demolition/);
      await captureState('phase');
      await phone.pressControl('Close');
      await phone.findControl('Delete project').scrollIntoViewIfNeeded();
      await captureState('actions');
      await phone.pressControl('Export project');
      await captureState('export');
      await phone.pressControl('Close');
      await phone.pressControl('Delete project');
      await captureState('delete');
    },
  },
  {
    name: 'sync-status',
    role: 'editor',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.pressControl('More');
      await phone.pressControl('Project details');
      await captureState('project-details');
      await phone.pressControl('Close');
      await phone.setDevice({ connection: 'none' });
      await phone.pressControl('Open camera');
      for (const name of ['Take photo', 'Take photo', 'Take photo', 'Done', /^3 pending/])
        await phone.pressControl(name);
      await captureState('offline');
      for (const name of ['Back', 'Back', 'Account', 'Sign out']) await phone.pressControl(name);
      await captureState('sign-out-with-unsent-work');
      for (const name of ['Cancel', 'Sync status and storage']) await phone.pressControl(name);

      const membership = phone.server.context.database('memberships').whereRaw("display_name LIKE 'Ana%'");
      await membership.clone().update({ role: 'viewer' });
      await phone.setDevice({ connection: 'wifi' });
      await phone.pressControl('View');
      await captureState('not-sent');
      await phone.pressControl('New photo');
      await captureState('not-sent-choices');
      for (const name of ['Close', 'More']) await phone.pressControl(name);
      await captureState('not-sent-menu');
      await phone.pressControl('Close');

      await membership.clone().update({ role: 'editor' });
      await phone.page.route('**/media?*', (route) => route.abort());
      await phone.pressControl('Try again');
      await phone.waitForText('Trying again in');
      await captureState('waiting-to-retry');
      const releaseRequests = await phone.holdRequests('**/media?*');
      await phone.waitForText('Uploading');
      await captureState('uploading');
      await releaseRequests();
      await phone.waitForText('are safe on the server');
      await captureState('saved');
      await phone.pressControl(/^Upload on Wi-Fi only/);
      await phone.setDevice({ connection: 'cellular' });
      for (const name of ['Back', 'Back', /^Dock Repair/, 'Open camera', 'Take photo', 'Done', /^1 pending/])
        await phone.pressControl(name);
      await phone.waitForText('Uploads wait for Wi-Fi');
      await captureState('waiting-for-wifi');
      for (const name of ['Back', 'Back', /^Workspace:/, 'Leave workspace']) await phone.pressControl(name);
      await captureState('leave-with-pending-work');
    },
  },
] satisfies Scenario[];
