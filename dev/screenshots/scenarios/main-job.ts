import { readFile } from 'node:fs/promises';
import { DEMO_PASSWORD } from '../../server/demo/demo-accounts';
import type { Scenario } from '../scenario';

/** One site visit from a new account. It ends on the client's page. CAMERA_IMAGE_PATH names the JPEG to photograph. */
export const walkMainJob: Scenario['run'] = async (phone, captureState) => {
  const { CAMERA_IMAGE_PATH } = process.env;
  if (CAMERA_IMAGE_PATH)
    await phone.setDevice({ cameraImage: `data:image/jpeg;base64,${await readFile(CAMERA_IMAGE_PATH, 'base64')}` });
  await phone.pressControl('Create an account');
  await phone.fillField('Your name', 'Lee Novak');
  await phone.fillField('E-mail', 'lee@example.com');
  await phone.fillField('Password', DEMO_PASSWORD);
  for (const name of ['Create account', 'New workspace']) await phone.pressControl(name);
  await phone.fillField('Workspace name', 'North Yard');
  for (const name of ['Create workspace', 'New project']) await phone.pressControl(name);
  await phone.fillField('Project name', 'Dock Repair');
  await captureState('new-project');

  for (const name of ['Create project', 'Take the first photo', 'Take photo']) await phone.pressControl(name);
  await phone.waitForText(/^Saved$/);
  await captureState('camera');
  for (const name of ['Done', 'Map']) await phone.pressControl(name);
  await phone.findControl('Measure').waitFor();
  await phone.dragFinger([[110, 180]], () => phone.findControl('Save issue').waitFor());
  await phone.fillField('Title', 'Crack through quay wall');
  await phone.pressControl('High');
  await captureState('new-issue');
  await phone.pressControl('Save issue');
  await captureState('map');

  for (const name of ['Issues', /Crack through quay wall/, 'Link photos', /^Photo/, 'Done'])
    await phone.pressControl(name);
  await captureState('issue');
  for (const name of ['Back', 'Reports', 'New report', 'Generate PDF']) await phone.pressControl(name);
  await phone.page.frameLocator('iframe').locator('canvas').nth(2).scrollIntoViewIfNeeded();
  await captureState('report');
  for (const name of ['Back', 'Links', 'New link', 'Create link']) await phone.pressControl(name);
  await phone.waitForText('Never opened');
  await captureState('link');

  await phone.visitLink();
  await captureState('client-page');
};

export default [{ name: 'main-job', role: null, run: walkMainJob }] satisfies Scenario[];
