import type { Store } from '@site-inspection/domain/api/plan';
import type { Clock } from '@site-inspection/domain/clock';
import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { JobQueue } from './jobs/job';
import type { Mailer } from './ports/mailer';
import type { MediaStore } from './ports/media-store';
import type { StoreVerifier } from './ports/store-verifier';
import type { TileSource } from './ports/tile-source';

export interface ServerSettings {
  databaseUrl: string;
  /** The origin in share links and mail, without a trailing slash. */
  publicUrl: string;
  sessionSecret: string;
  bcryptCost: number;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  countryHeader: string | undefined;
  /** Contains the built scripts, styles and fonts of the server's HTML pages. */
  assetDirectory: string;
}

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  settings: ServerSettings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  tileSource: TileSource;
  /** A store with no verifier rejects every purchase. */
  storeVerifiers: Partial<Record<Store, StoreVerifier>>;
}

/** What every route and job receives. */
export interface ServerContext extends ServerDependencies {
  database: Knex;
  jobs: JobQueue;
}
