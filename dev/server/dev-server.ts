import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Browser } from '@playwright/test';
import { systemClock } from '@site-inspection/domain/clock';
import { createDiskMediaStore } from '@site-inspection/server/src/adapters/disk-media-store';
import type { ServerContext } from '@site-inspection/server/src/context';
import { createServer } from '@site-inspection/server/src/create-server';
import { startListening } from '@site-inspection/server/src/listen';
import { createLogger } from '@site-inspection/server/src/logger';
import type { Mailer } from '@site-inspection/server/src/ports/mailer';
import cors from 'cors';
import express from 'express';
import { z } from 'zod';
import { launchChromium } from './chromium';
import type { DemoAssets } from './demo/demo-assets';
import { createFakeStoreVerifiers } from './fake-store-verifier';
import { createMailbox } from './mailbox';
import { printPdf } from './print-pdf';

/** Libraries that the preview loads outside its bundle. */
const LIBRARY_SPECIFIERS = {
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sqlite.wasm': 'sql.js/dist/sql-wasm-browser.wasm',
  'pdfjs.mjs': 'unpdf/pdfjs',
};

const printRequestSchema = z.object({ html: z.string(), page: z.object({ width: z.number(), height: z.number() }) });

interface DevServerOptions {
  databaseUrl: string;
  /** Receives `media/`. Its `assets/` must come from `buildAssets`. */
  dataDirectory: string;
  assets: Pick<DemoAssets, 'siteCenter' | 'photoPaths' | 'tileSource'>;
  host?: string;
  port?: number;
  /** The default is the server's own address on localhost. */
  publicUrl?: string;
  /** The default is the mailbox page at /dev/mail. */
  mailer?: Mailer;
}

export interface DevServer {
  url: string;
  context: ServerContext;
  /** Mounted at /dev. */
  router: express.Router;
  stopServer: () => Promise<void>;
}

/** The real server with stand-ins for mail, stores and imagery, and the routes that the preview needs. */
export async function startDevServer({
  databaseUrl,
  dataDirectory,
  assets,
  host = '127.0.0.1',
  port = 0,
  publicUrl = '',
  mailer,
}: DevServerOptions): Promise<DevServer> {
  const mailbox = createMailbox();
  const server = await createServer({
    settings: {
      databaseUrl,
      publicUrl,
      sessionSecret: 'development-only-development-only',
      bcryptCost: 4,
      trustedProxyCount: 0,
      countryHeader: undefined,
      assetDirectory: path.join(dataDirectory, 'assets'),
    },
    logger: createLogger(process.env.LOG_LEVEL ?? 'error'),
    clock: systemClock,
    mailer: mailer ?? mailbox.mailer,
    mediaStore: createDiskMediaStore(path.join(dataDirectory, 'media')),
    tileSource: assets.tileSource,
    storeVerifiers: createFakeStoreVerifiers(systemClock),
  });

  let browser: Promise<Browser> | undefined;
  const router = createDeviceRouter(assets).use('/mail', mailbox.router);
  router.post('/print', express.json({ limit: '200mb' }), async (request, response) => {
    const { html, page } = printRequestSchema.parse(request.body);
    response.type('pdf').send(await printPdf(await (browser ??= launchChromium()), html, page));
  });

  // The preview is a web page on another port. The phone app needs no CORS, so the real server has none.
  const app = express()
    .use(cors({ maxAge: 3600 }))
    .use('/dev', router)
    .use(server.handleRequest);
  const listener = await startListening({ ...server, handleRequest: app }, host, port);
  const url = `http://${host === '0.0.0.0' ? 'localhost' : host}:${listener.port}`;
  server.context.settings.publicUrl ||= url;

  async function stopServer(): Promise<void> {
    await listener.stopListening();
    await (await browser)?.close();
  }
  return { url, context: server.context, router, stopServer };
}

function createDeviceRouter({ siteCenter, photoPaths }: DevServerOptions['assets']): express.Router {
  const router = express.Router();
  for (const [fileName, specifier] of Object.entries(LIBRARY_SPECIFIERS)) {
    const filePath = fileURLToPath(import.meta.resolve(specifier));
    router.get(`/${fileName}`, (_request, response) => response.sendFile(filePath, { dotfiles: 'allow' }));
  }
  router.get('/device', (_request, response) => {
    response.json({
      position: `${siteCenter.lat}, ${siteCenter.lng}`,
      photo_paths: photoPaths.map((_path, index) => `/dev/photos/${index}`),
    });
  });
  for (const [index, photoPath] of photoPaths.entries()) {
    router.get(`/photos/${index}`, (_request, response) =>
      response.sendFile(path.resolve(photoPath), { dotfiles: 'allow' }),
    );
  }
  return router;
}
