import { randomUUID } from 'node:crypto';
import { listColumnNames, writableTableSchema } from '@site-inspection/domain/tables';
import { ROUTES } from '@site-inspection/server/src/features/registry';
import type { Route } from '@site-inspection/server/src/http/route';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { createLink } from '../support/link-factories';
import { buildMutation, createRecordSet } from '../support/record-set';
import { startSuiteServer } from '../support/suite-server';
import { pushMutations } from '../support/sync-requests';
import { setPlan } from '../support/team-factories';
import { createOwner, createUniqueEmail, signUpUser, TEST_PASSWORD } from '../support/test-users';

type Values = Record<string, unknown>;

const MALFORMED_TEXTS = ['a\0b@example.com', 'a\uD800b@example.com'];
/** NUL, and a lone surrogate as it would be encoded in UTF-8. */
const MALFORMED_URL_TEXTS = ['a%00b', 'a%ED%A0%80b'];

const server = await startSuiteServer();
const owner = await createOwner(server);
await setPlan(server, owner, 'pro');
const recordIds = await createRecordSet(owner);
const link = await createLink(owner, { id: recordIds.projects });

// With a malformed name, the same text would confirm the workspace's deletion.
beforeEach(async () => {
  await owner.http.patch(`/workspaces/${owner.workspaceId}`).send({ name: 'North Yard' }).expect(200);
});

/** Valid values by input name, so that the one malformed input gets past the validation of the others. */
function buildValidValues({ path }: Route): Values {
  const idsByResource: Values = { workspaces: owner.workspaceId, projects: recordIds.projects, links: link.id };
  return {
    id: idsByResource[path.split('/')[1] ?? ''] ?? recordIds.photos,
    token: link.url.split('/').at(-1),
    workspace_id: owner.workspaceId,
    client_id: owner.clientId,
    sent_at: 0,
    mutations: [],
    table: 'photos',
    size: 'preview',
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
    current_password: TEST_PASSWORD,
    new_password: TEST_PASSWORD,
    code: '123456',
    display_name: 'Mia Kim',
    name: 'Pier 7',
    role: 'viewer',
    kind: 'project',
    store: 'google',
  };
}

function listInputNames(schema: z.ZodType | undefined): string[] {
  return schema ? Object.keys(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties ?? {}) : [];
}

async function getStatus(route: Route, malformedValues: Values): Promise<number> {
  const values = { ...buildValidValues(route), ...malformedValues };
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) => String(values[name]));
  const query = listInputNames(route.query).flatMap((name) =>
    name in values ? `${name}=${String(values[name])}` : [],
  );
  // A successful request to these routes can end the session.
  const { http } = route.path.startsWith('/account') ? await signUpUser(server) : owner;
  const request = http[route.method](`${path}?${query.join('&')}`);
  const body = Object.fromEntries(listInputNames(route.body).map((name) => [name, values[name]]));
  if (route.bodyType === 'form') return (await request.type('form').send(`password=${String(values.password)}`)).status;
  return (await (route.body ? request.send(body) : request)).status;
}

test.each(ROUTES)('$method $path answers no malformed input with a server error', async (route) => {
  const urlNames = [...(route.path.match(/(?<=:)\w+/g) ?? []), ...listInputNames(route.query)];
  const cases = [
    ...urlNames.flatMap((name) => MALFORMED_URL_TEXTS.map((text) => ({ [name]: text }))),
    ...listInputNames(route.body).flatMap((name) => MALFORMED_TEXTS.map((text) => ({ [name]: text }))),
  ];

  const statuses = await Promise.all(cases.map((malformedValues) => getStatus(route, malformedValues)));

  expect(cases.filter((_values, index) => Number(statuses[index]) >= 500)).toEqual([]);
});

test.each(writableTableSchema.options)('no malformed column of %s causes an internal error', async (table) => {
  const values = MALFORMED_TEXTS.flatMap((text) => [
    text,
    { issue_statuses: { [text]: text } },
    [{ id: randomUUID(), type: 'text', points: [[0, 0]], color: '#FFD60A', stroke: 8, text }],
  ]);
  const mutations = [...listColumnNames(table), ...MALFORMED_TEXTS].flatMap((column) =>
    (['create', 'update'] as const).flatMap((operation) =>
      values.map((value) => {
        const mutation = buildMutation(table, operation, recordIds);
        return { ...mutation, fields: { ...mutation.fields, [column]: value } };
      }),
    ),
  );

  const rejections = await pushMutations(owner, mutations);

  expect(rejections.map(({ code }) => code)).not.toContain('internal_error');
});
