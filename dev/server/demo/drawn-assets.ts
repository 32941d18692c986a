import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { computeMetresPerPixel } from '@site-inspection/domain/tile-math';
import type { AssetSet } from './asset-set';
import type { CaptionedImage, DemoImage, ImageRegion, Subject } from './demo-images';
import { createTileCutter } from './tile-cutter';
import { drawCrackedWall, drawSpalledColumn, drawStainedCeiling } from './scenes/masonry';
import {
  drawCollapsedApron,
  drawCrackedAsphalt,
  drawDisplacedDrainCover,
  drawPatchedPothole,
  drawPothole,
} from './scenes/pavement';
import { drawPortSite } from './scenes/port-site';
import { buildDefinitions, rasterizeScene } from './scenes/rasterize';
import { drawContainerStacks, drawCorrodedGirder, drawPressureGauge, drawRustedChain } from './scenes/steel';
import type { Scene } from './scenes/svg';

/** 3,328 px at zoom 19 are 826 m, which covers a tile pack of the default radius. */
const SITE = { center: { lat: 33.756, lng: -118.213 }, zoom: 19, sizePx: 3328 };

const GENERAL_VIEWS: [subject: Subject, cropRegion: ImageRegion, caption: string, locationLabel: string][] = [
  ['steelwork', [0.5, 0.1, 1, 0.95], 'Girder web, paint flaking', 'Walkway'],
  ['wallCrack', [0, 0.05, 0.55, 0.36], 'Sound brickwork, for comparison', 'Berth 2'],
  ['patch', [0, 0, 0.45, 0.8], 'Lane markings still legible', 'Lane 2'],
  ['containers', [0.2, 0, 1, 0.72], 'Crane parked clear of the works', 'Berth 2'],
  ['containers', [0, 0.1, 0.5, 1], 'Stacks moved back from the quay', 'Laydown area'],
  ['chain', [0.4, 0.1, 1, 0.7], 'Spare chain laid out', 'Laydown area'],
  ['spalling', [0, 0, 1, 0.5], 'Column head and deck beam', 'Pier column C4'],
  ['drain', [0.42, 0.2, 0.92, 0.9], 'Grate to be used again', 'Gate road'],
];

/** Rasterizes the SVG scenes that are not in `cacheDirectory` yet. */
export async function loadDrawnAssets(cacheDirectory: string): Promise<AssetSet> {
  const scenesByPath = new Map<string, Scene>();

  function registerScene(scene: Scene): string {
    const digest = createHash('sha256').update(JSON.stringify(scene)).digest('hex');
    const scenePath = path.resolve(cacheDirectory, `scene-${digest.slice(0, 16)}.jpg`);
    scenesByPath.set(scenePath, scene);
    return scenePath;
  }

  const sitePath = registerScene(drawPortSite(SITE.sizePx, computeMetresPerPixel(SITE.center.lat, SITE.zoom)));
  const images: Record<Subject, DemoImage> = {
    wallCrack: { path: registerScene(drawCrackedWall()), subjectRegion: [0.4, 0.3, 0.72, 0.9] },
    spalling: { path: registerScene(drawSpalledColumn()), subjectRegion: [0.25, 0.26, 0.67, 0.72] },
    collapse: { path: registerScene(drawCollapsedApron()), subjectRegion: [0.18, 0.2, 0.82, 0.84] },
    pothole: { path: registerScene(drawPothole()), subjectRegion: [0.27, 0.26, 0.76, 0.74] },
    patch: { path: registerScene(drawPatchedPothole()), subjectRegion: [0.24, 0.22, 0.8, 0.8] },
    crackedAsphalt: { path: registerScene(drawCrackedAsphalt()), subjectRegion: [0.26, 0.2, 0.8, 0.8] },
    drain: { path: registerScene(drawDisplacedDrainCover()), subjectRegion: [0.2, 0.23, 0.62, 0.76] },
    chain: { path: registerScene(drawRustedChain()), subjectRegion: [0.2, 0.36, 0.62, 0.82] },
    steelwork: { path: registerScene(drawCorrodedGirder()), subjectRegion: [0.2, 0.45, 0.7, 0.88] },
    ceiling: { path: registerScene(drawStainedCeiling()), subjectRegion: [0.26, 0.22, 0.74, 0.74] },
    gauge: { path: registerScene(drawPressureGauge()), subjectRegion: [0.29, 0.36, 0.56, 0.66] },
    containers: { path: registerScene(drawContainerStacks()), subjectRegion: [0, 0.2, 1, 0.8] },
  };
  await writeMissingScenes(scenesByPath, cacheDirectory);

  return {
    siteCenter: SITE.center,
    tileSource: {
      info: { source_id: path.parse(sitePath).name, attribution: 'Imagery: demo drawing', max_zoom: SITE.zoom },
      fetchTile: createTileCutter({ ...SITE, path: sitePath }),
    },
    images,
    generalImages: GENERAL_VIEWS.map(([subject, cropRegion, caption, locationLabel]): CaptionedImage => ({
      ...images[subject],
      cropRegion,
      caption,
      locationLabel,
    })),
  };
}

async function writeMissingScenes(scenesByPath: Map<string, Scene>, cacheDirectory: string): Promise<void> {
  const missingScenes = [...scenesByPath].filter(([scenePath]) => !existsSync(scenePath));
  if (missingScenes.length === 0) return;
  await mkdir(cacheDirectory, { recursive: true });
  const definitions = await buildDefinitions();
  await Promise.all(
    missingScenes.map(async ([scenePath, scene]) => {
      // The rename is atomic, so another process never reads a partial file.
      const temporaryPath = `${scenePath}.${randomUUID()}`;
      await writeFile(temporaryPath, await rasterizeScene(scene, definitions));
      await rename(temporaryPath, scenePath);
    }),
  );
}
