import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildColorVariables, SHARED_VARIABLES_CSS, TAG_CSS } from '@site-inspection/design/css';
import { build } from 'esbuild';

const LINK_PAGE_DIRECTORY = path.resolve(import.meta.dirname, '../src/link-page');

const TOKENS_CSS = [
  SHARED_VARIABLES_CSS,
  buildColorVariables('light'),
  `@media screen and (prefers-color-scheme: dark) { ${buildColorVariables('dark')} }`,
  // The photo viewer is dark in both schemes.
  buildColorVariables('dark', '.pswp'),
  TAG_CSS,
].join('\n');

/** Builds what the server sends under `/assets` into `outputDirectory`. */
export async function buildAssets(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: LINK_PAGE_DIRECTORY,
    entryPoints: [
      { in: 'browser/main.ts', out: 'link-page' },
      { in: 'styles/main.css', out: 'link-page' },
      { in: 'styles/icon.svg', out: 'icon' },
    ],
    outdir: path.resolve(outputDirectory),
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: ['chrome100', 'firefox100', 'safari15.4'],
    loader: { '.woff2': 'file', '.png': 'file', '.svg': 'copy' },
    logLevel: 'warning',
  });
  await writeFile(path.join(outputDirectory, 'tokens.css'), TOKENS_CSS);
}
