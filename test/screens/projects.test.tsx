import { screen } from '@testing-library/react-native';
import { createIssue, createProject } from '../support/record-factories';
import { launchApp } from './support/app';
import { fillField, findText, pressControl } from './support/interactions';
import { addMember, createSite } from './support/server';

test("a teammate's issue raises the open issue count", async () => {
  const { owner, project } = await createSite();
  await launchApp({ user: await addMember(owner, 'viewer') });
  await findText('0 open issues');

  await createIssue(owner, project);

  expect(await findText('1 open issue')).toBeVisible();
});

test('search ignores case and accents', async () => {
  const { owner } = await createSite();
  await createProject(owner, { name: 'Café Roof' });
  await launchApp({ user: owner });

  await pressControl('Search');
  await fillField('Name, address or client', 'CAFE');

  expect(await findText('Café Roof')).toBeVisible();
  expect(screen.queryByText('Dock Repair')).toBeNull();
});
