import type { AssetSet } from './asset-set';
import { loadDirectoryAssets } from './directory-assets';
import { loadDrawnAssets } from './drawn-assets';

export interface DemoAssets extends AssetSet {
  /** Every distinct JPEG file, for a camera stand-in. */
  photoPaths: string[];
}

interface DemoAssetOptions {
  /** Contains `site-photos/` and `aerial/`. Without it, the demo uses its own drawings. */
  dataDirectory?: string;
  /** Receives the rasterized drawings. */
  cacheDirectory: string;
}

export async function loadDemoAssets({ dataDirectory, cacheDirectory }: DemoAssetOptions): Promise<DemoAssets> {
  const assets = dataDirectory ? await loadDirectoryAssets(dataDirectory) : await loadDrawnAssets(cacheDirectory);
  const images = [...Object.values(assets.images), ...assets.generalImages];
  return { ...assets, photoPaths: [...new Set(images.map((image) => image.path))] };
}
