import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createVisitor } from '../support/link-factories';
import { launchApp, setOnline, startSecondPhone, waitUntilSynced } from './support/app';
import {
  createProjectOnScreen,
  createWorkspaceOnScreen,
  readPreviewedPdf,
  signUpOnScreen,
  takePhotoOnScreen,
} from './support/flows';
import { fillField, findControl, pressControl } from './support/interactions';

test('one site visit goes from a new account to a PDF, a client link and a second phone', async () => {
  const app = await launchApp();
  await signUpOnScreen();
  await createWorkspaceOnScreen('North Yard');
  await createProjectOnScreen('Dock Repair');
  await waitUntilSynced(app);
  const secondPhone = await startSecondPhone(app);

  setOnline(app, false);
  await takePhotoOnScreen();
  await findControl(/1 pending/);
  setOnline(app, true);

  await pressControl('Map');
  fireEvent(await screen.findByTestId('map'), 'longPress', { lat: 33.7561, lng: -118.2131 });
  await fillField('Title', 'Crack through quay wall');
  for (const name of ['High', 'Save issue', 'Issues', /Crack through quay wall/, 'Link photos', /^Photo/, 'Done'])
    await pressControl(name);
  await waitFor(async () => {
    expect(await secondPhone.database.fetchRecords('photos')).toMatchObject([
      { lat: 33.756, sha256: expect.any(String) },
    ]);
    expect(await secondPhone.database.fetchRecords('issues')).toMatchObject([{ risk: 'high', lat: 33.7561 }]);
    expect(await secondPhone.database.fetchRecords('issue_photos')).toHaveLength(1);
  });

  for (const name of ['Back', 'Reports', 'New report', 'Generate PDF']) await pressControl(name);
  expect((await readPreviewedPdf(app)).text).toMatch(/Crack through quay wall.*High.*33\.75600, −118\.21300/);

  for (const name of ['Back', 'Links', 'New link', 'Create link', 'Share']) await pressControl(name);
  const [url = ''] = jest.mocked(app.services.share.shareUrl).mock.lastCall ?? [];
  expect((await createVisitor({ url }).get('')).text).toMatch(/Dock Repair.*<img.*Crack through quay wall/s);
});
