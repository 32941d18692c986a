import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildAssets } from '@site-inspection/server/scripts/build-assets';
import { REPOSITORY_DIRECTORY } from '../expo-cli';
import { loadDemoAssets } from '../server/demo/demo-assets';
import { loadDemo } from '../server/demo/load-demo';
import { type DevServer, startDevServer } from '../server/dev-server';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl, runMaintenanceQuery } from '../server/postgres';

/** Only appends, so that a scenario still finds each name by its start. */
export const LENGTHEN_NAMES_SQL = `
  UPDATE workspaces SET name = name || ' Marine Construction and Surveying Partners';
  UPDATE users SET display_name = display_name || ' Featherstonehaugh-Villalobos';
  UPDATE memberships SET display_name = display_name || ' Featherstonehaugh-Villalobos';
  UPDATE projects SET name = name || ' and Seawall Strengthening, Contract 2027-114', address = address || ', Terminal Island Freeway, California 90802';
  UPDATE phases SET name = name || ' and temporary works, north side';
  UPDATE issues SET title = title || ' between the second and third expansion joints', location_label = location_label || ', lower service gallery';
  UPDATE photos SET location_label = location_label || ', lower service gallery';
  UPDATE measurements SET label = label || ' including the approach ramp';
  UPDATE share_links SET name = name || ' for the harbor commission meeting';`;

export interface DemoTemplate {
  /** Starts a server on a copy of the demo. Stopping it deletes the copy. */
  startCopy: () => Promise<DevServer>;
  deleteTemplate: () => Promise<void>;
}

/** Loads the demo once into a temporary database and directory. */
export async function createDemoTemplate(): Promise<DemoTemplate> {
  const templateName = `site_inspection_demo_${randomBytes(4).toString('hex')}`;
  const templateUrl = getSiblingDatabaseUrl(templateName);
  await createDatabaseIfMissing(templateUrl);
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'site-inspection-demo-'));
  const templateDirectory = path.join(rootDirectory, 'template');
  const assets = await loadDemoAssets({
    dataDirectory: process.env.DEMO_DATA_DIRECTORY,
    cacheDirectory: path.join(REPOSITORY_DIRECTORY, '.dev-data/demo'),
  });
  await buildAssets(path.join(templateDirectory, 'assets'));
  const templateServer = await startDevServer({ databaseUrl: templateUrl, dataDirectory: templateDirectory, assets });
  await loadDemo(templateServer.context, assets);
  await templateServer.stopServer();

  let copyCount = 0;
  return {
    async startCopy() {
      copyCount += 1;
      const copyName = `${templateName}_${copyCount}`;
      const databaseUrl = getSiblingDatabaseUrl(copyName);
      const dataDirectory = path.join(rootDirectory, copyName);
      await runMaintenanceQuery(`CREATE DATABASE ${copyName} TEMPLATE ${templateName}`);
      await cp(templateDirectory, dataDirectory, { recursive: true });
      const server = await startDevServer({ databaseUrl, dataDirectory, assets });
      async function stopServer(): Promise<void> {
        await server.stopServer();
        await deleteData(databaseUrl, dataDirectory);
      }
      return { ...server, stopServer };
    },
    deleteTemplate: () => deleteData(templateUrl, rootDirectory),
  };
}

async function deleteData(databaseUrl: string, directory: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(directory, { recursive: true, force: true });
}
