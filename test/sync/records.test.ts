import { randomUUID } from 'node:crypto';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { MINUTE_MS } from '@site-inspection/domain/clock';
import type { RecordChange } from '@site-inspection/mobile/src/sync/record-change';
import { expect, test, vi } from 'vitest';
import { dropRequests } from '../support/phone-faults';
import { createIssue } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecord, pullRecords, pushUpdate } from '../support/sync-requests';
import { createProjectWithMembers } from '../support/team-factories';
import { addIssue, goOffline, restartPhone, startPhone, syncPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();

test("a teammate's issue arrives with no action on the phone", async () => {
  const { project, editor, viewer } = await createProjectWithMembers(server);
  const [author, reader] = [await startPhone(server, editor), await startPhone(server, viewer)];

  const issueId = await addIssue(author, project);

  expect(await waitUntil(() => reader.client.database.findRecord('issues', issueId))).toMatchObject({
    title: 'Cracked slab',
  });
});

test("a teammate's small edit arrives with no request from the phone", async () => {
  const { project, editor, viewer } = await createProjectWithMembers(server);
  const reader = await startPhone(server, viewer);
  const firstIssue = await createIssue(editor, project);
  await waitUntil(() => reader.client.database.findRecord('issues', firstIssue.id));
  await reader.client.syncNow();
  dropRequests(reader, () => true);

  const issue = await createIssue(editor, project);

  expect(await waitUntil(() => reader.client.database.findRecord('issues', issue.id))).toEqual(issue);
});

test('offline work survives a restart and then syncs', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  goOffline(phone);
  const issueId = await addIssue(phone, project);

  await restartPhone(phone);
  await syncPhone(phone);

  expect(await pullRecords(editor, 'issues')).toMatchObject([{ id: issueId }]);
});

test('two offline status changes reach the server as two transitions', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const { id } = await createIssue(editor, project);
  const phone = await startPhone(server, editor);
  goOffline(phone);

  await phone.client.writeChanges([{ table: 'issues', operation: 'update', id, fields: { status: 'in_progress' } }]);
  await phone.client.writeChanges([{ table: 'issues', operation: 'update', id, fields: { status: 'resolved' } }]);
  await syncPhone(phone);

  expect((await pullRecords(editor, 'issue_events')).map((event) => event.new_value)).toEqual([
    'Cracked slab',
    'in_progress',
    'resolved',
  ]);
});

test('two offline phones that each create an issue end with two different numbers', async () => {
  const { project, editor, manager } = await createProjectWithMembers(server);
  const [first, second] = [await startPhone(server, editor), await startPhone(server, manager)];
  [first, second].forEach(goOffline);
  await addIssue(first, project, { number: 1 });
  await addIssue(second, project, { number: 1 });

  await syncPhone(first);
  await syncPhone(second);

  expect((await second.client.database.fetchRecords('issues')).map((issue) => issue.number).sort()).toEqual([1, 2]);
});

test('a pull keeps an edit that was made while it was in flight', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const { id } = await createIssue(editor, project);
  const phone = await startPhone(server, editor);
  const { http } = phone.services.network;
  http.interceptors.request.use((config) =>
    config.method === 'post' ? Promise.reject(new Error('push dropped')) : config,
  );
  http.interceptors.response.use(async (response) => {
    if (JSON.stringify(response.data).includes('critical')) {
      await phone.client.writeChanges([{ table: 'issues', operation: 'update', id, fields: { title: 'Mine' } }]);
    }
    return response;
  });

  await pushUpdate(editor, 'issues', id, { risk: 'critical' });
  await phone.client.syncNow();

  expect(await phone.client.database.findRecord('issues', id)).toMatchObject({ title: 'Mine', risk: 'critical' });
});

test('a lost push response duplicates nothing', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  const { interceptors } = phone.services.network.http;
  const interceptorId = interceptors.response.use(() => Promise.reject(new Error('response dropped')));
  await addIssue(phone, project);
  await phone.client.syncNow();

  interceptors.response.eject(interceptorId);
  await syncPhone(phone);

  expect(await pullRecords(editor, 'issue_events')).toHaveLength(1);
});

test("a captive portal's page acknowledges nothing", async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  phone.services.network.http.defaults.adapter = (config) =>
    Promise.resolve({ status: 200, statusText: 'OK', data: '<html></html>', headers: {}, config });

  await addIssue(phone, project);
  await phone.client.syncNow();

  expect(phone.client.store.getState()).toMatchObject({ outbox: { size: 1 }, syncErrorCode: 'network_unavailable' });
});

test('syncs more records than fit in one push or one pull', async () => {
  const { project, manager, viewer } = await createProjectWithMembers(server);
  const phone = await startPhone(server, manager);
  const changes = Array.from({ length: 2100 }, (): RecordChange => ({
    table: 'phases',
    operation: 'create',
    id: randomUUID(),
    fields: { project_id: project.id, name: 'Phase' },
  }));

  await phone.client.writeChanges(changes);
  await syncPhone(phone);

  expect(await (await startPhone(server, viewer)).client.database.fetchRecords('phases')).toHaveLength(2100);
});

test('stores none of the changes if one is invalid', async () => {
  const { project, manager } = await createProjectWithMembers(server);
  const { client } = await startPhone(server, manager);

  const write = client.writeChanges(
    ['Survey', ''].map((name) => ({
      table: 'phases',
      operation: 'create',
      id: randomUUID(),
      fields: { project_id: project.id, name },
    })),
  );

  await expect(write).rejects.toMatchObject({ code: 'invalid_input' });
  expect(await client.database.fetchRecords('phases')).toEqual([]);
});

test('stores a pulled change whose first write failed', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const { id } = await createIssue(editor, project);
  const phone = await startPhone(server, editor);
  goOffline(phone);
  await pushUpdate(editor, 'issues', id, { title: 'Edited' });
  vi.spyOn(SQLiteAdapter.prototype, 'batch').mockImplementationOnce((_operations, callback) =>
    callback({ error: new Error('disk is full') }),
  );

  await syncPhone(phone);

  expect(phone.services.reportedErrors).toMatchObject([{ message: 'disk is full' }]);
  expect(await phone.client.database.findRecord('issues', id)).toEqual(await pullRecord(editor, 'issues', id));
});

test('refreshes an expired access token and continues', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  server.clock.advanceTime(16 * MINUTE_MS);

  await addIssue(phone, project);
  await phone.client.syncNow();

  expect(phone.client.store.getState()).toMatchObject({ outbox: { size: 0 }, syncErrorCode: null });
});
