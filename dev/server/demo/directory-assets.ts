import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { formatTilePath, type Tile } from '@site-inspection/domain/tile-math';
import { z } from 'zod';
import type { AssetSet } from './asset-set';
import { type DemoImage, FULL_REGION, type ImageRegion } from './demo-images';

const tileJsonSchema = z.object({
  center: z.tuple([z.number(), z.number(), z.number()]),
  maxzoom: z.int(),
  attribution: z.string(),
});

const GENERAL_PHOTOS: [fileName: string, caption: string, locationLabel: string][] = [
  ['dock-berth-and-bridge', 'Berth in use during the works', 'Berth 1'],
  ['excavation-two-excavators', 'Spoil heap, ready for removal', 'Gate road'],
  ['scaffolding-cross-braces', 'Scaffold braces checked', 'Pier column C4'],
  ['dock-gantry-cranes-at-quay', 'Cranes from the water side', 'Berth 2'],
  ['pipes-plant-room', 'Plant room before isolation', 'Pump house'],
  ['rebar-slab-and-column', 'Reinforcement before the pour', 'Berth 3'],
  ['concrete-pour-formwork-and-pump', 'First pour of the new wall', 'Berth 3'],
  ['rust-stacked-steel-beams', 'Sheet piles delivered', 'Laydown area'],
  ['pipes-heat-exchanger', 'Valves closed and tagged', 'Pump house'],
  ['roof-warehouse-ducts', 'Roof and ducts, general view', 'Warehouse roof'],
  ['roof-gravel-and-vent-stacks', 'Vent stacks in good order', 'Pump house roof'],
];

/** Reads real photos from `site-photos/`, and real tiles with their TileJSON from `aerial/`. */
export async function loadDirectoryAssets(dataDirectory: string): Promise<AssetSet> {
  const tileJson = await readFile(path.resolve(dataDirectory, 'aerial/tiles.json'), 'utf8');
  const { center, maxzoom, attribution } = tileJsonSchema.parse(JSON.parse(tileJson));

  function getImage(fileName: string, subjectRegion: ImageRegion = FULL_REGION): DemoImage {
    return { path: path.resolve(dataDirectory, 'site-photos', `${fileName}.jpg`), subjectRegion };
  }

  async function fetchTile(tile: Tile): Promise<Buffer | null> {
    const tilePath = path.resolve(dataDirectory, 'aerial/tiles', `${formatTilePath(tile)}.jpg`);
    return existsSync(tilePath) ? await readFile(tilePath) : null;
  }

  return {
    siteCenter: { lat: center[1], lng: center[0] },
    tileSource: { info: { source_id: 'demo-directory', attribution, max_zoom: maxzoom }, fetchTile },
    images: {
      wallCrack: getImage('concrete-crack-retaining-wall', [0.37, 0.3, 0.64, 0.84]),
      spalling: getImage('concrete-spalling-pier-column', [0.33, 0.42, 0.6, 0.88]),
      collapse: getImage('pavement-collapsed-asphalt', [0.07, 0.16, 0.78, 0.76]),
      pothole: getImage('pavement-pothole-with-water', [0.28, 0.4, 0.74, 0.84]),
      patch: { ...getImage('pavement-pothole-with-water'), cropRegion: [0, 0, 0.4, 0.4] },
      crackedAsphalt: getImage('pavement-cracked-asphalt', [0.3, 0.2, 0.75, 0.75]),
      drain: getImage('drain-displaced-cover', [0.6, 0.15, 0.99, 0.7]),
      chain: getImage('rust-chain-links', [0.1, 0.35, 0.6, 0.8]),
      steelwork: getImage('rust-steel-truss-walkway', [0.22, 0.1, 0.76, 0.36]),
      ceiling: getImage('water-damage-ceiling-tile', [0.32, 0.13, 0.7, 0.56]),
      gauge: getImage('pipes-pressure-gauge', [0.18, 0.4, 0.55, 0.8]),
      containers: getImage('dock-container-yard'),
    },
    generalImages: GENERAL_PHOTOS.map(([fileName, caption, locationLabel]) => ({
      ...getImage(fileName),
      caption,
      locationLabel,
    })),
  };
}
