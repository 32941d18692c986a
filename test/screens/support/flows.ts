import { screen } from '@testing-library/react-native';
import supertest from 'supertest';
import type { PdfContent } from '../../support/pdf-content';
import { createUniqueEmail, TEST_PASSWORD } from '../../support/test-users';
import type { TestApp } from './app';
import { fillField, findControl, findText, pressControl } from './interactions';
import { server } from './server';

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

/** Waits for a report's preview and returns its PDF's content. PDF.js does not load in Jest, so the server reads it. */
export async function readPreviewedPdf({ services }: TestApp): Promise<PdfContent> {
  await findControl('Share PDF');
  const bytes = await services.files.readBytes(String(screen.getByTestId('pdf').props.uri));
  const response = await supertest(server.url)
    .post('/dev/pdf-content')
    .type('application/octet-stream')
    .send(Buffer.from(bytes))
    .expect(200);
  return response.body as PdfContent;
}

/** Starts and ends in the gallery. */
export async function takePhotoOnScreen(): Promise<void> {
  await pressControl(/^(Take the first photo|Open camera)$/);
  await pressControl('Take photo');
  await findText('Saved');
  await pressControl('Done');
}
