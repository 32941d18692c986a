import { MAX_MAP_ZOOM } from '@site-inspection/domain/tile-math';
import { MIN_PACK_ZOOM } from '@site-inspection/domain/tile-pack';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const requiredTextSchema = z.string({ error: 'is required' }).trim().min(1, 'is required');

const environmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).transform((url) => new URL(url).origin),
  SESSION_SECRET: requiredTextSchema.min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: requiredTextSchema,
  TILE_SOURCE_URL: requiredTextSchema.regex(
    /^https?:\/\/(?:(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})|.*\{bbox-epsg-3857\})/,
    'must be an http(s) URL with {z}, {x} and {y}, or with {bbox-epsg-3857}',
  ),
  TILE_ATTRIBUTION: requiredTextSchema,
  TILE_MAX_ZOOM: z.coerce.number().int().min(MIN_PACK_ZOOM).max(MAX_MAP_ZOOM).default(19),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  COUNTRY_HEADER: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const diskSchema = z.object({ kind: z.literal('disk'), MEDIA_DIRECTORY: requiredTextSchema });

const s3Schema = z.object({
  S3_BUCKET: requiredTextSchema,
  S3_REGION: requiredTextSchema,
  S3_ACCESS_KEY_ID: requiredTextSchema,
  S3_SECRET_ACCESS_KEY: requiredTextSchema,
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional(),
});

const mediaSchema = z.discriminatedUnion('kind', [
  diskSchema,
  s3Schema.extend({
    kind: z.literal('s3'),
    MEDIA_DIRECTORY: z.never('must be unset if an S3 variable is set').optional(),
  }),
]);

const listSchema = requiredTextSchema.transform((text) => text.split(',').map((item) => item.trim()));

const appleSchema = z.object({
  APPLE_BUNDLE_ID: requiredTextSchema,
  APPLE_APP_ID: z.coerce.number({ error: "must be the app's numeric Apple ID" }).int().positive(),
  APPLE_ISSUER_ID: requiredTextSchema,
  APPLE_KEY_ID: requiredTextSchema,
  APPLE_PRIVATE_KEY_PATH: requiredTextSchema,
  APPLE_ROOT_CERTIFICATE_PATHS: listSchema,
  // Apple's library skips the signature check in its other environments, Xcode and LocalTesting.
  APPLE_ENVIRONMENTS: listSchema.pipe(z.array(z.enum(['Production', 'Sandbox']))).default(['Production']),
});

const googleSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: requiredTextSchema,
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: requiredTextSchema,
});

const configSchema = environmentSchema.extend({
  media: mediaSchema,
  apple: appleSchema.optional(),
  google: googleSchema.optional(),
});

export type Config = z.infer<typeof configSchema>;
export type S3Config = z.infer<typeof s3Schema>;

/** Validates the environment. An empty variable counts as unset. The error names every invalid variable. */
export function loadConfig(environment: Environment = process.env): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = configSchema.safeParse({
    ...variables,
    media: { ...variables, kind: hasAnyVariable(variables, s3Schema) ? 's3' : 'disk' },
    apple: hasAnyVariable(variables, appleSchema) ? variables : undefined,
    google: hasAnyVariable(variables, googleSchema) ? variables : undefined,
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `  ${path.findLast((key) => typeof key === 'string')}: ${message}`,
  );
  throw new Error(['Invalid configuration (see .env.example):', ...lines].join('\n'));
}

/** A store's variables are optional as a group: setting one makes the others required. */
function hasAnyVariable(variables: Environment, groupSchema: z.ZodObject): boolean {
  return Object.keys(groupSchema.shape).some((name) => variables[name] !== undefined);
}
