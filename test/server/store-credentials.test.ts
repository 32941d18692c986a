import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createStoreVerifiers } from '@site-inspection/server/src/adapters/store-verifiers';
import { afterAll, expect, test } from 'vitest';
import { createAppStoreSigner, createIdentity } from '../support/app-store-signer';

// These verifiers have the stores' real URLs, so no test calls them.

const credentialDirectory = await mkdtemp(path.join(tmpdir(), 'site-inspection-test-'));
afterAll(() => rm(credentialDirectory, { recursive: true }));
const { privateKey } = createIdentity('API key');

async function writeCredential(fileName: string, content: string | Buffer): Promise<string> {
  const filePath = path.join(credentialDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

test("Apple's credential files give only an Apple verifier", async () => {
  const verifiers = createStoreVerifiers({
    apple: {
      APPLE_BUNDLE_ID: 'com.example.app',
      APPLE_APP_ID: 1234,
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_PRIVATE_KEY_PATH: await writeCredential('key.p8', privateKey),
      APPLE_ROOT_CERTIFICATE_PATHS: [await writeCredential('root.cer', createAppStoreSigner().rootCertificate)],
      APPLE_ENVIRONMENTS: ['Production', 'Sandbox'],
    },
  });

  expect(verifiers).toEqual({ apple: expect.any(Object) });
});

test('a service account file gives only a Google verifier', async () => {
  const filePath = await writeCredential(
    'account.json',
    JSON.stringify({ client_email: 'server@example.com', private_key: privateKey }),
  );

  const verifiers = createStoreVerifiers({
    google: { GOOGLE_PLAY_PACKAGE_NAME: 'com.example.app', GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: filePath },
  });

  expect(verifiers).toEqual({ google: expect.any(Object) });
});

test('the error for a missing credential file names its path', () => {
  const google = {
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.app',
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: path.join(credentialDirectory, 'missing.json'),
  };

  expect(() => createStoreVerifiers({ google })).toThrow('missing.json');
});
