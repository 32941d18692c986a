import { createUniqueEmail, TEST_PASSWORD } from '../../support/test-users';
import { fillField, findControl, pressControl } from './interactions';

export async function signInOnScreen(email: string, password = TEST_PASSWORD): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

export async function signUpOnScreen(email = createUniqueEmail()): Promise<void> {
  await pressControl('Create an account');
  await fillField('Your name', 'Lee Novak');
  await fillField('E-mail', email);
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Create account');
}

export async function createWorkspaceOnScreen(name: string): Promise<void> {
  await pressControl('New workspace');
  await fillField('Workspace name', name);
  await pressControl('Create workspace');
}

/** Starts on Projects and ends in the new project's gallery. */
export async function createProjectOnScreen(name: string): Promise<void> {
  await pressControl('New project');
  await fillField('Project name', name);
  await pressControl('Create project');
  await findControl('Gallery');
}
