import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import packageJson from '../package.json';
import { buildAssets } from './build-assets';

const serverDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(serverDirectory, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await buildAssets(path.join(outputDirectory, 'assets'));
await build({
  entryPoints: ['src/main.ts', 'src/finish-restore.ts'].map((file) => path.join(serverDirectory, file)),
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The workspace packages are TypeScript source, so they are bundled. Everything else loads from node_modules.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@site-inspection/')),
  logLevel: 'info',
});
