import type { PixelSize } from '@site-inspection/domain/media';

export type Point = [x: number, y: number];
/** Returns a pseudorandom number from `min` up to `max`. */
export type Random = (min: number, max: number) => number;

export interface Scene extends PixelSize {
  /** SVG elements. They may use the definitions in `rasterize.ts`. */
  content: string;
  /** The edge that recedes from the camera. Without it, the scene is seen straight on. */
  farEdge?: 'top' | 'right' | 'bottom' | 'left';
}

export const LANDSCAPE: PixelSize = { width: 1280, height: 960 };
export const PORTRAIT: PixelSize = { width: 960, height: 1280 };

/** A Lehmer generator: a scene must be identical on every run, because its cache key is its content. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed * 7919;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

export function selectRandomColor(random: Random, colors: readonly string[]): string {
  return colors[Math.floor(random(0, colors.length))] ?? 'none';
}

export function drawRect(x: number, y: number, width: number, height: number, fill: string, attributes = ''): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${attributes}/>`;
}

export function drawCircle([x, y]: Point, radius: number, fill: string, attributes = ''): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${attributes}/>`;
}

export function fillPath(path: string, fill: string, attributes = ''): string {
  return `<path d="${path}" fill="${fill}" ${attributes}/>`;
}

export function strokePath(path: string, color: string, width: number, attributes = ''): string {
  return fillPath(path, 'none', `stroke="${color}" stroke-width="${width}" stroke-linejoin="round" ${attributes}`);
}

/** Blends a grey texture into what is below it, inside `path`. */
export function drawTexture(
  name: 'grain' | 'gravel' | 'relief' | 'stains',
  opacity: number,
  path = 'M0 0H1280V1280H0Z',
): string {
  return fillPath(path, `url(#${name})`, `opacity="${opacity}" style="mix-blend-mode:overlay"`);
}

/** Returns a closed path around an ellipse, with a broken edge. */
export function buildBlobPath(random: Random, [x, y]: Point, radiusX: number, radiusY: number): string {
  const corners = Array.from({ length: 11 }, (_value, index): Point => {
    const angle = (index / 11) * 2 * Math.PI;
    const scale = random(0.85, 1.1);
    return [x + Math.cos(angle) * radiusX * scale, y + Math.sin(angle) * radiusY * scale];
  });
  return `M${displaceMidpoints(random, [...corners, ...corners.slice(0, 1)], 4).join('L')}Z`;
}

/** Draws a crack through `points` that widens from a hairline to `endWidth`, with a lit lower edge. */
export function drawCrack(random: Random, points: Point[], endWidth: number): string {
  const leftEdge = displaceMidpoints(random, points, 4);
  const rightEdge = leftEdge.map(([x, y], index) => {
    const width = 1 + endWidth * (0.15 + index / leftEdge.length) * random(0.6, 1);
    return [x + width, y + width * 0.6];
  });
  const path = `M${[...leftEdge, ...rightEdge.reverse()].join('L')}Z`;
  return (
    strokePath(path, '#1d1a14', endWidth * 1.5, 'opacity=".13"') +
    fillPath(path, '#fff', 'opacity=".35" transform="translate(2 2)"') +
    fillPath(path, '#17130f')
  );
}

/** Scatters stones with shadows around `center`. */
export function drawRubble(random: Random, center: Point, spread: Point, count: number, lightness: number): string {
  return repeatShape(count, () => {
    const x = center[0] + spread[0] * (random(0, 1) - random(0, 1));
    const y = center[1] + spread[1] * (random(0, 1) - random(0, 1));
    const size = random(1.3, 3.6) ** 2;
    const corners = [0, 1, 2, 3, 4, 5].map((angle) => [
      x + Math.cos(angle) * size * random(0.6, 1.3),
      y + Math.sin(angle) * size * random(0.6, 1.2),
    ]);
    const path = `M${corners.join('L')}Z`;
    const stoneLightness = lightness + random(-12, 12);
    return (
      fillPath(path, '#000', `fill-opacity=".45" transform="translate(${size / 3} ${size / 2.5})"`) +
      fillPath(path, `hsl(35,8%,${stoneLightness}%)`) +
      fillPath(`M${corners.slice(2).join('L')}Z`, `hsl(35,10%,${stoneLightness + 12}%)`)
    );
  });
}

function displaceMidpoints(random: Random, points: Point[], depth: number): Point[] {
  if (depth === 0) return points;
  const refinedPoints = points.flatMap((point, index): Point[] => {
    const next = points[index + 1];
    if (!next) return [point];
    const [deltaX, deltaY] = [next[0] - point[0], next[1] - point[1]];
    const offset = random(-0.22, 0.22);
    return [point, [point[0] + deltaX / 2 - deltaY * offset, point[1] + deltaY / 2 + deltaX * offset]];
  });
  return displaceMidpoints(random, refinedPoints, depth - 1);
}
