import { setWorkspacePlan } from '../../server/workspace-setup';
import type { PreviewPhone } from '../preview-phone';
import type { Scenario } from '../scenario';

async function reachProjectLimit(phone: PreviewPhone): Promise<void> {
  const { context } = phone.server;
  for (const id of await context.database<{ id: string }>('workspaces').pluck('id'))
    await setWorkspacePlan(context, id, 'free');
  await phone.pressControl(/^Workspace:/);
  await phone.waitForText('Free plan');
  await phone.pressControl('Back');
  await phone.pressControl('New project');
}

export default [
  {
    name: 'members',
    role: 'owner',
    async run(phone, captureState) {
      await phone.pressControl(/^Workspace:/);
      await captureState('workspaces');
      const releaseRequests = await phone.holdRequests('**/workspaces/*/members');
      await phone.pressControl('Members');
      await captureState('loading');
      await releaseRequests();
      await phone.pressControl('Invite');
      await phone.fillField('E-mail', 'lee@example.com');
      await captureState('invite');
      await phone.pressControl('Send invitation');
      await phone.waitForText('invited just now');
      await captureState('pending');
      await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
      await phone.pressControl(/^Ana Ruiz/);
      await captureState('role-picker');
      await phone.pressControl('Make Owner');
      await captureState('transfer');
      await phone.pressControl('Cancel');
      await phone.pressControl('Remove from workspace');
      await captureState('remove');
      await phone.pressControl('Cancel');
      await phone.pressControl('Close');
      await phone.pressControl('Back');
      await phone.pressControl('Workspace settings');
      await captureState('workspace-settings');
      await phone.pressControl('Delete workspace');
      await captureState('delete-workspace');
    },
  },
  {
    name: 'members-unverified',
    role: 'owner',
    async run(phone, captureState) {
      await phone.server.context.database('users').update({ email_verified: false });
      await phone.page.goto('/members');
      await phone.findControl('Confirm e-mail to invite').waitFor();
      await captureState('confirm');
    },
  },
  {
    name: 'workspaces-viewer',
    role: 'viewer',
    async run(phone, captureState) {
      await phone.pressControl(/^Workspace:/);
      await captureState('list');
      await phone.pressControl('Leave workspace');
      await captureState('leave');
      await phone.page.goto('/members');
      await phone.waitForText('Not available for your role');
      await captureState('not-available');
      await phone.page.goto('/projects/deleted/gallery');
      await phone.waitForText('This project was deleted');
      await captureState('project-deleted');
    },
  },
  {
    name: 'plan',
    role: 'owner',
    async run(phone, captureState) {
      const releaseStatus = await phone.holdRequests('**/workspaces/*/plan');
      await reachProjectLimit(phone);
      await captureState('loading');
      await releaseStatus();
      await phone.waitForText('Active links');
      await captureState('limit-reached');
      await phone.findControl('Privacy policy').scrollIntoViewIfNeeded();
      await captureState('offer');
      await phone.setDevice({ purchaseOutcome: 'purchases_unavailable' });
      await phone.pressControl(/a month$/);
      await phone.waitForText('aren’t available');
      await captureState('purchase-failed');
      await phone.setDevice({ purchaseOutcome: 'active' });
      const releaseRequests = await phone.holdRequests('**/purchases');
      await phone.pressControl(/a month$/);
      await captureState('purchasing');
      await releaseRequests();
      await phone.waitForText('Pro is active');
      await captureState('pro');
      await phone.pressControl('Manage subscription');
      await phone.waitForText('Pro ended');
      await captureState('expired');
    },
  },
  {
    name: 'plan-manager',
    role: 'manager',
    async run(phone, captureState) {
      await reachProjectLimit(phone);
      await phone.waitForText('Active links');
      await captureState('limit-reached');
      await phone.pressControl('Back');
      await phone.setDevice({ connection: 'none' });
      await phone.pressControl(/^Workspace:/);
      await phone.pressControl('Members');
      await captureState('members-offline');
      await phone.setDevice({ connection: 'wifi' });
      await phone.waitForText('4 members');
      await captureState('members-read-only');
    },
  },
] satisfies Scenario[];
