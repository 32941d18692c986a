import { DEMO_PASSWORD } from '../../server/demo/demo-accounts';
import type { PreviewPhone } from '../preview-phone';
import type { Scenario } from '../scenario';

async function enterMailedCode(phone: PreviewPhone): Promise<void> {
  await phone.waitForText('Check your e-mail');
  const [code = ''] = /^\d{6}$/m.exec((await phone.receiveMail()).text) ?? [];
  await phone.fillField('6-digit code', code);
}

export default [
  {
    name: 'sign-in',
    role: null,
    async run(phone, captureState) {
      await captureState('empty');
      await phone.fillField('E-mail', 'owner@example.com');
      await phone.fillField('Password', 'wrong password');
      const releaseRequests = await phone.holdRequests('**/auth/sign-in');
      await phone.pressControl('Sign in');
      await captureState('submitting');
      await releaseRequests();
      await phone.waitForText('don’t match');
      await captureState('wrong-password');
      await phone.server.context.database('rate_limits').whereRaw("key LIKE 'sign-in%'").update({ points: 1000 });
      await phone.pressControl('Sign in');
      await phone.waitForText('Too many attempts');
      await captureState('too-many-attempts');
      await phone.pressControl('Forgot it?');
      await phone.waitForText('Check your e-mail');
      await captureState('link-sent');
      await phone.fillField('6-digit code', '000000');
      await phone.waitForText('isn’t right');
      await captureState('wrong-code');
      await enterMailedCode(phone);
      await phone.waitForText('Set a new password');
      await captureState('new-password');
      await phone.page.goto('/auth-link?token=used');
      await phone.waitForText('This link has expired');
      await captureState('link-expired');
      await phone.page.goto('/no-such-page');
      await phone.waitForText('doesn’t exist');
      await captureState('unknown-route');
    },
  },
  {
    name: 'sign-up',
    role: null,
    async run(phone, captureState) {
      await phone.server.context.database.raw(`
        INSERT INTO memberships (id, workspace_id, sync_version, display_name, role, status, invited_email, created_at)
        SELECT gen_random_uuid(), id, 0, '', 'editor', 'invited', 'lee@example.com', created_at FROM workspaces`);
      await phone.pressControl('Create an account');
      await phone.pressControl('Create account');
      await captureState('errors');
      await phone.fillField('Your name', 'Lee Novak');
      await phone.fillField('E-mail', 'owner@example.com');
      await phone.fillField('Password', DEMO_PASSWORD);
      await phone.pressControl('Create account');
      await phone.waitForText('already has an account');
      await captureState('address-taken');
      await phone.fillField('E-mail', 'lee@example.com');
      await phone.pressControl('Create account');
      await phone.waitForText('1 invitation waiting');
      await captureState('address-not-verified');
      await phone.pressControl(/1 invitation waiting/);
      await enterMailedCode(phone);
      await phone.findControl('Accept').waitFor();
      await captureState('invitation');
      await phone.pressControl('Decline');
      await captureState('decline');
      await phone.pressControl('Cancel');
      await phone.pressControl('New workspace');
      await phone.fillField('Workspace name', 'Novak Surveys');
      await captureState('new-workspace');
      const releaseRequests = await phone.holdRequests('**/sync?*');
      await phone.pressControl('Create workspace');
      await phone.waitForText('Downloading for offline use');
      await captureState('first-download');
      await releaseRequests();
      await phone.waitForText('No projects yet');
      await captureState('no-projects');
      await phone.pressControl('New project');
      await phone.fillField('Project name', 'Pump House');
      await captureState('new-project');
      await phone.fillField('Description', 'Replace the two duty pumps.');
      await captureState('new-project-phases');
      await phone.pressControl('Close');
      await captureState('discard-changes');
    },
  },
  {
    name: 'account',
    role: 'editor',
    async run(phone, captureState) {
      await phone.pressControl('Account');
      await captureState('overview');
      await phone.pressControl('Change password');
      await captureState('change-password');
      await phone.pressControl('Close');
      await phone.pressControl('Delete account');
      await captureState('delete');
      await phone.pressControl('Close');
      await phone.pressControl('Back');
      await phone.server.context.database('sessions').delete();
      await phone.waitForText('Sign in again to sync');
      await phone.setDevice({ connection: 'none' });
      await captureState('session-expired');
      await phone.pressControl(/^Sign in again/);
      await captureState('sign-in-again');
    },
  },
] satisfies Scenario[];
