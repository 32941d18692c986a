import sharp, { type Sharp } from 'sharp';
import type { Scene } from './svg';

const TEXTURE_SIZE = 400;
/** How much farther from the camera the far edge is than the near edge. */
const DEPTH_RATIO = 1.4;
/** The clockwise rotation that moves each edge to the top. */
const ROTATION_DEGREES = { top: 0, left: 90, bottom: 180, right: 270 };

const SHARED_DEFINITIONS = `
  <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="12"/></filter>
  <filter id="bevel" color-interpolation-filters="sRGB">
    <feGaussianBlur in="SourceAlpha" stdDeviation="11"/>
    <feDiffuseLighting surfaceScale="26" diffuseConstant="1.25"><feDistantLight azimuth="235" elevation="42"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/>
  </filter>
  <filter id="rust" x="0" y="0" width="100%" height="100%" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".014" numOctaves="5" seed="4"/>
    <feColorMatrix values="2 0 0 0 -.5  2 0 0 0 -.5  2 0 0 0 -.5  0 0 0 0 1"/>
    <feComponentTransfer>
      <feFuncR type="table" tableValues=".17 .3 .5 .68 .8"/><feFuncG type="table" tableValues=".11 .16 .24 .35 .5"/>
      <feFuncB type="table" tableValues=".1 .12 .12 .14 .22"/>
    </feComponentTransfer>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>
  <linearGradient id="shade" x2="0" y2="1"><stop stop-opacity=".6"/><stop offset="1" stop-opacity="0"/></linearGradient>
  <linearGradient id="streak" x2="0" y2="1">
    <stop stop-color="#8c4516" stop-opacity=".3"/><stop offset="1" stop-color="#b06a28" stop-opacity="0"/>
  </linearGradient>
  <radialGradient id="daylight" cx=".4" cy=".35" r=".85">
    <stop stop-color="#fff3dc" stop-opacity=".1"/><stop offset=".5" stop-color="#777" stop-opacity="0"/>
    <stop offset="1" stop-color="#050b18" stop-opacity=".42"/>
  </radialGradient>`;

/** Returns the SVG definitions that scenes share. Turbulence is slow, so each texture is a small bitmap. */
export async function buildDefinitions(): Promise<string> {
  const grey = '<feColorMatrix values="1.3 0 0 0 -.15  1.3 0 0 0 -.15  1.3 0 0 0 -.15  0 0 0 0 1"/>';
  const patterns = await Promise.all([
    buildPattern('grain', 400, 'baseFrequency=".45" numOctaves="2"', buildLighting(1.3)),
    buildPattern('gravel', 400, 'baseFrequency=".16" numOctaves="3"', buildLighting(4.5)),
    buildPattern('relief', 640, 'baseFrequency=".025" numOctaves="5"', buildLighting(11)),
    buildPattern('stains', 1280, 'baseFrequency=".01" numOctaves="6"', grey),
  ]);
  return SHARED_DEFINITIONS + patterns.join('');
}

export async function rasterizeScene(scene: Scene, definitions: string): Promise<Buffer> {
  const { width, height, content, farEdge } = scene;
  const image = loadSvg(
    width,
    height,
    `<defs>${definitions}</defs>${content}<rect width="100%" height="100%" fill="url(#daylight)"/>`,
  );
  const finalImage = farEdge ? await applyPerspective(image, ROTATION_DEGREES[farEdge]) : image;
  return finalImage.jpeg({ quality: 86 }).toBuffer();
}

function buildLighting(surfaceScale: number): string {
  return `<feDiffuseLighting surfaceScale="${surfaceScale}"><feDistantLight azimuth="235" elevation="31"/></feDiffuseLighting>`;
}

async function buildPattern(
  id: string,
  size: number,
  turbulenceAttributes: string,
  primitive: string,
): Promise<string> {
  const content = `<filter id="noise" x="0" y="0" width="100%" height="100%" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" stitchTiles="stitch" ${turbulenceAttributes}/>${primitive}</filter>
    <rect width="100%" height="100%" filter="url(#noise)"/>`;
  const png = await loadSvg(TEXTURE_SIZE, TEXTURE_SIZE, content).toColorspace('b-w').png().toBuffer();
  return `<pattern id="${id}" width="${size}" height="${size}" patternUnits="userSpaceOnUse">
    <image width="${size}" height="${size}" href="data:image/png;base64,${png.toString('base64')}"/></pattern>`;
}

function loadSvg(width: number, height: number, content: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

/** SVG has no projective transform, so this one resamples the pixels, with the far edge rotated to the top. */
async function applyPerspective(image: Sharp, rotationDegrees: number): Promise<Sharp> {
  const { data: source, info } = await image.rotate(rotationDegrees).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const output = Buffer.alloc(source.length);
  for (let y = 0; y < height; y += 1) {
    const scale = 1 + ((DEPTH_RATIO - 1) * y) / height;
    const sourceY = Math.floor((y * DEPTH_RATIO) / scale);
    for (let x = 0; x < width; x += 1) {
      const sourceOffset = (sourceY * width + Math.floor(width / 2 + (x - width / 2) / scale)) * channels;
      for (let channel = 0; channel < channels; channel += 1) {
        output[(y * width + x) * channels + channel] = source[sourceOffset + channel] ?? 0;
      }
    }
  }
  return sharp(output, { raw: { width, height, channels } }).rotate(-rotationDegrees).blur(0.6);
}
