import { fileURLToPath } from 'node:url';
import { systemClock } from '@site-inspection/domain/clock';
import closeWithGrace from 'close-with-grace';
import { createHttpTileSource } from './adapters/http-tile-source';
import { createMediaStore } from './adapters/media-stores';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createStoreVerifiers } from './adapters/store-verifiers';
import { type Config, loadConfig } from './config';
import type { ServerDependencies } from './context';
import { createServer } from './create-server';
import { startListening } from './listen';
import { createLogger } from './logger';
import { hasSystemErrorCode } from './system-errors';

function createDependencies(config: Config): ServerDependencies {
  return {
    settings: {
      databaseUrl: config.DATABASE_URL,
      publicUrl: config.PUBLIC_URL,
      sessionSecret: config.SESSION_SECRET,
      bcryptCost: 12,
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      countryHeader: config.COUNTRY_HEADER,
      assetDirectory: fileURLToPath(new URL('assets', import.meta.url)),
    },
    logger: createLogger(config.LOG_LEVEL),
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: createMediaStore(config),
    storeVerifiers: createStoreVerifiers(config),
    tileSource: createHttpTileSource({
      urlTemplate: config.TILE_SOURCE_URL,
      attribution: config.TILE_ATTRIBUTION,
      maxZoom: config.TILE_MAX_ZOOM,
    }),
  };
}

async function main(): Promise<void> {
  const config = loadConfig();
  const server = await createServer(createDependencies(config));
  const listener = await startListening(server, config.HOST, config.PORT);
  const { logger } = server.context;
  logger.info({ port: listener.port }, 'server started');

  closeWithGrace({ delay: 25_000, logger }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'server stopping');
    await listener.stopListening();
  });
}

main().catch((error: unknown) => {
  const isUnreachable = hasSystemErrorCode(error, 'ECONNREFUSED', 'ENOTFOUND');
  console.error(isUnreachable ? 'PostgreSQL does not answer at DATABASE_URL.' : String(error));
  process.exit(1);
});
