import { MAX_MAP_ZOOM } from '@site-inspection/domain/tile-math';
import { MIN_PACK_ZOOM } from '@site-inspection/domain/tile-pack';
import { z } from 'zod';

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
  MEDIA_DIRECTORY: requiredTextSchema,
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  COUNTRY_HEADER: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/** Validates the environment. An empty variable counts as unset. The error names every invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid configuration (see .env.example):', ...lines].join('\n'));
}
