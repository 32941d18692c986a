import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import { systemClock } from '@site-inspection/domain/clock';
import { z } from 'zod';
import type { Config } from '../config';
import type { ServerDependencies } from '../context';
import type { StoreVerifier } from '../ports/store-verifier';
import { createAppleStoreVerifier } from './apple-store-verifier';
import { createGoogleStoreVerifier } from './google-store-verifier';

const APPLE_API_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const GOOGLE_API_URL = 'https://androidpublisher.googleapis.com/';
const GOOGLE_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** Reads the credential files at once, so that a wrong path stops the server at start. */
export function createStoreVerifiers({
  apple,
  google,
}: Pick<Config, 'apple' | 'google'>): ServerDependencies['storeVerifiers'] {
  return { apple: apple && loadAppleVerifier(apple), google: google && loadGoogleVerifier(google) };
}

function loadAppleVerifier(config: NonNullable<Config['apple']>): StoreVerifier {
  return createAppleStoreVerifier({
    bundleId: config.APPLE_BUNDLE_ID,
    appAppleId: config.APPLE_APP_ID,
    issuerId: config.APPLE_ISSUER_ID,
    keyId: config.APPLE_KEY_ID,
    privateKey: readFileSync(config.APPLE_PRIVATE_KEY_PATH, 'utf8'),
    rootCertificates: config.APPLE_ROOT_CERTIFICATE_PATHS.map((path) => readFileSync(path)),
    enableOnlineChecks: true,
    environments: config.APPLE_ENVIRONMENTS.map((name) => ({ name, apiUrl: APPLE_API_URLS[name] })),
  });
}

/** Uses only the configured service account, never Application Default Credentials. */
function loadGoogleVerifier(config: NonNullable<Config['google']>): StoreVerifier {
  const account = serviceAccountSchema.parse(JSON.parse(readFileSync(config.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH, 'utf8')));
  return createGoogleStoreVerifier({
    auth: new auth.JWT({ email: account.client_email, key: account.private_key, scopes: GOOGLE_SCOPE }),
    rootUrl: GOOGLE_API_URL,
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    clock: systemClock,
  });
}
