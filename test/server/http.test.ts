import { MAX_BODY_BYTES } from '@site-inspection/domain/limits';
import { ROUTES } from '@site-inspection/server/src/features/registry';
import { createOpenApiDocument } from '@site-inspection/server/src/http/openapi';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import committedDocument from '../../docs/openapi.json';
import { startSuiteServer } from '../support/suite-server';

const http = supertest((await startSuiteServer()).url);

test('GET /health answers 200', async () => {
  expect((await http.get('/health')).status).toBe(200);
});

test('answers malformed JSON with invalid_input', async () => {
  const response = await http.post('/auth/sign-in').type('json').send('{');

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_input' } } });
});

test('answers an oversized body with body_too_large', async () => {
  const response = await http.post('/auth/sign-in').send({ email: 'x'.repeat(MAX_BODY_BYTES) });

  expect(response).toMatchObject({ status: 413, body: { error: { code: 'body_too_large' } } });
});

test('docs/openapi.json is the output of `npm run openapi`', () => {
  expect(committedDocument).toEqual(createOpenApiDocument(ROUTES));
});
