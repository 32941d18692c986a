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
  await phone.waitForText('Active links');
}

export default [
  {
    name: 'members',
    role: 'owner',
    async run(phone, captureState) {
      await phone.pressControl(/^Workspace:/);
      await captureState('workspaces');
      await phone.pressControl('Members');
      await phone.pressControl('Invite');
      await phone.fillField('E-mail', 'lee@example.com');
      await captureState('invite');
      await phone.pressControl('Send invitation');
      await phone.waitForText('invited just now');
      await captureState('pending');
      await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
      for (const [action, stateName] of [
        ['Change role', 'role-picker'],
        ['Make Owner', 'transfer'],
        ['Remove from workspace', 'remove'],
      ] as const) {
        await phone.pressControl(/^Ana Ruiz/);
        await phone.pressControl(action);
        await captureState(stateName);
        await phone.pressControl('Close');
      }
      await phone.pressControl('Back');
      await phone.pressControl('Workspace settings');
      await captureState('workspace-settings');
      await phone.pressControl('Delete workspace');
      await captureState('delete-workspace');
    },
  },
  {
    name: 'plan',
    role: 'owner',
    async run(phone, captureState) {
      await reachProjectLimit(phone);
      await captureState('limit-reached');
      await phone.setDevice({ purchaseAnswer: 'purchases_unavailable' });
      await phone.pressControl(/a month$/);
      await phone.waitForText('aren’t available');
      await captureState('purchase-failed');
      await phone.setDevice({ purchaseAnswer: 'active' });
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
