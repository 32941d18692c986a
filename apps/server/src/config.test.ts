import { expect, test } from 'vitest';
import { loadConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/inspections',
  PUBLIC_URL: 'https://inspections.example.com/',
  SESSION_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'no-reply@example.com',
  TILE_SOURCE_URL: 'https://tiles.example.com/{z}/{x}/{y}',
  TILE_ATTRIBUTION: 'Example imagery',
  MEDIA_DIRECTORY: '/var/lib/inspections',
};

const APPLE_VARIABLES = {
  APPLE_BUNDLE_ID: 'com.example.app',
  APPLE_APP_ID: '1234',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY_PATH: 'key.p8',
  APPLE_ROOT_CERTIFICATE_PATHS: 'g2.cer, g3.cer',
};

const S3_VARIABLES = { S3_BUCKET: 'media', S3_REGION: 'auto', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'key' };

test('an empty optional variable has its default', () => {
  expect(loadConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(loadConfig(REQUIRED_VARIABLES).PUBLIC_URL).toBe('https://inspections.example.com');
});

test.each(Object.keys(REQUIRED_VARIABLES))('the error for an empty environment names %s', (name) => {
  expect(() => loadConfig({})).toThrow(`  ${name}: `);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/inspections'],
  ['PUBLIC_URL', 'inspections.example.com'],
  ['SESSION_SECRET', 'short'],
  ['SMTP_URL', 'https://smtp.example.com'],
  ['TILE_SOURCE_URL', 'https://tiles.example.com/{z}/{x}'],
  ['PORT', '70000'],
  ['APPLE_APP_ID', 'com.example.app'],
  ['APPLE_ENVIRONMENTS', 'Production,LocalTesting'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, ...APPLE_VARIABLES, [name]: value })).toThrow(`  ${name}: `);
});

test('no store is configured by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({ apple: undefined, google: undefined });
});

test("one of a store's variables makes the others required", () => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, GOOGLE_PLAY_PACKAGE_NAME: 'com.example.app' })).toThrow(
    'GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: is required',
  );
});

test("parses Apple's variables, with only the production environment by default", () => {
  expect(loadConfig({ ...REQUIRED_VARIABLES, ...APPLE_VARIABLES }).apple).toMatchObject({
    APPLE_APP_ID: 1234,
    APPLE_ROOT_CERTIFICATE_PATHS: ['g2.cer', 'g3.cer'],
    APPLE_ENVIRONMENTS: ['Production'],
  });
});

test('one S3 variable makes the others required', () => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, MEDIA_DIRECTORY: '', S3_BUCKET: 'media' })).toThrow(
    'S3_ACCESS_KEY_ID: is required',
  );
});

test('the S3 variables replace MEDIA_DIRECTORY', () => {
  expect(loadConfig({ ...REQUIRED_VARIABLES, ...S3_VARIABLES, MEDIA_DIRECTORY: '' }).media.kind).toBe('s3');
});

test('rejects two media stores', () => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, ...S3_VARIABLES })).toThrow('MEDIA_DIRECTORY: must be unset');
});
