import { CONTAINER_COLORS } from './steel';
import {
  createRandom,
  drawCircle,
  drawRect,
  drawTexture,
  fillPath,
  LANDSCAPE,
  selectRandomColor,
  type Random,
  repeatShape,
  type Scene,
  strokePath,
} from './svg';

// All coordinates in this file are metres east and south of the site center.
const QUAY_X = -72;
const CONTAINER_WIDTH_M = 2.44;
const CONTAINER_LENGTH_M = 12.19;

/** Draws a container terminal from above, north up, with the site center in the middle of the image. */
export function drawPortSite(sizePx: number, metresPerPixel: number): Scene {
  const random = createRandom(12);
  const transform = `translate(${sizePx / 2} ${sizePx / 2}) scale(${1 / metresPerPixel})`;
  const quayPx = sizePx / 2 + QUAY_X / metresPerPixel;
  const yard = repeatShape(30, (index) =>
    drawContainerBlock(random, 92 + (index % 5) * 46, -420 + Math.floor(index / 5) * 92, 10, 6),
  );
  const content = `<g transform="${transform}">${drawGround(random)}</g>
    <g transform="scale(${sizePx / LANDSCAPE.width})">${drawTexture('stains', 0.32)}</g>
    ${drawTexture('gravel', 0.3, `M0 0H${quayPx}V${sizePx}H0Z`)}${drawTexture('grain', 0.22, `M${quayPx} 0H${sizePx}V${sizePx}H${quayPx}Z`)}
    <g transform="${transform}">${yard}${drawShip(random)}
      ${repeatShape(34, (index) => drawTruck(random, 1.2 + (index % 6) * 10, -440 + index * 26 + random(0, 9)))}
      ${[-8, 190, 262].map(drawCrane).join('')}
      ${drawBuilding(66, -52, 14, 22)}${drawBuilding(70, 240, 46, 76)}${drawBuilding(150, 170, 70, 170)}${drawBuilding(250, 170, 60, 110)}
      ${repeatShape(5, (index) => drawBuilding(365, -400 + index * 165, 55, 120))}
    </g>`;
  return { width: sizePx, height: sizePx, content };
}

function drawGround(random: Random): string {
  const slabs = repeatShape(600, (index) =>
    drawRect(QUAY_X + (index % 6) * 10, -500 + Math.floor(index / 6) * 10, 9.85, 9.85, `hsl(40,8%,${random(61, 65)}%)`),
  );
  const tyreMarks = repeatShape(90, () =>
    strokePath(
      `M${random(-5, 58)} ${random(-600, 400)}v${random(40, 140)}q0 24 ${random(-20, 30)} 30`,
      '#222',
      random(0.4, 1.8),
      'stroke-opacity=".07"',
    ),
  );
  const fenders = repeatShape(
    66,
    (index) =>
      drawRect(QUAY_X - 1.3, index * 15 - 500, 1.3, 2.6, '#111') +
      drawCircle([QUAY_X + 1.3, index * 15 - 493], 0.5, '#26231f'),
  );
  return `${drawRect(-500, -500, 1000, 1000, '#1d4350')}${drawRect(QUAY_X, -500, 600, 1000, '#7f7e7a')}${slabs}${tyreMarks}
    ${repeatShape(40, () => drawRect(random(-10, 80), random(-450, 450), random(3, 8), random(4, 18), '#333', `fill-opacity="${random(0.06, 0.2)}"`))}
    ${strokePath('M-67 -500V500M-36.5 -500V500', '#4b4038', 0.7)}${strokePath('M-71.4 -500V500M-8 -500V500M62 -500V500M86 -500V500', '#d9b545', 0.4)}
    ${repeatShape(7, (index) => strokePath(`M${index * 10 - 2.5} -500V500`, '#e4e2da', 0.25, 'stroke-dasharray="3 5"'))}${fenders}
    ${drawRect(328, -500, 24, 1000, '#5b6a45')}${drawRect(333, -500, 14, 1000, '#505154')}${strokePath('M340 -500V500', '#d9b545', 0.3)}`;
}

function drawShadow(x: number, y: number, width: number, length: number, offset: number): string {
  return fillPath(
    `M${x} ${y}h${width}l${offset} ${offset}v${length}h${-width}l${-offset} ${-offset}Z`,
    '#0a1220',
    'fill-opacity=".45"',
  );
}

function drawContainerBlock(random: Random, left: number, top: number, columnCount: number, rowCount: number): string {
  return repeatShape(columnCount * rowCount, (index) => {
    if (random(0, 1) < 0.17) return '';
    const x = left + (index % columnCount) * 2.9;
    const y = top + Math.floor(index / columnCount) * 12.9;
    return (
      drawShadow(x, y, CONTAINER_WIDTH_M, CONTAINER_LENGTH_M, random(1, 4)) +
      drawRect(x, y, CONTAINER_WIDTH_M, CONTAINER_LENGTH_M, selectRandomColor(random, CONTAINER_COLORS))
    );
  });
}

function drawTruck(random: Random, x: number, y: number): string {
  return (
    drawShadow(x, y, CONTAINER_WIDTH_M, 15, 1.3) +
    drawRect(x, y, CONTAINER_WIDTH_M, 2.4, '#ecebe6', 'rx=".5"') +
    drawRect(x, y + 3, CONTAINER_WIDTH_M, CONTAINER_LENGTH_M, selectRandomColor(random, CONTAINER_COLORS))
  );
}

function drawShip(random: Random): string {
  const hull = 'M-90 120Q-74 135 -74 165V350H-106V165Q-106 135 -90 120Z';
  return `${fillPath(hull, '#6b4038', 'stroke="#c9c8c0" stroke-width=".6"')}${drawContainerBlock(random, -104.3, 158, 10, 12)}${drawBuilding(-104, 320, 28, 13)}`;
}

function drawCrane(y: number): string {
  const frame = `M-118 ${y - 3}H-18v6H-118ZM-67 ${y - 12}v24M-36.5 ${y - 12}v24M-67 ${y - 9}h30.5M-67 ${y + 9}h30.5`;
  const braces = `M-118 ${y - 3}${'l5 6l5 -6'.repeat(10)}`;
  return `${strokePath(frame + braces, '#0a1220', 1.5, 'stroke-opacity=".3" transform="translate(13 13)"')}${strokePath(braces, '#e6e3dc', 0.5)}${strokePath(frame, '#c4502f', 1.5)}${drawBuilding(-40, y - 4.5, 15, 9)}`;
}

function drawBuilding(x: number, y: number, width: number, length: number): string {
  return `${drawShadow(x, y, width, length, 4)}${drawRect(x, y, width, length, '#dcdedb')}${drawRect(x + width / 2, y, width / 2, length, '#b7bcbd')}
    ${strokePath(`M${x + width / 2} ${y}v${length}`, '#000', width, 'stroke-opacity=".1" stroke-dasharray=".25 1.25"')}
    ${strokePath(`M${x + width / 4} ${y + 4}v${length - 6}M${x + width * 0.75} ${y + 4}v${length - 6}`, '#7f98a5', width / 6, 'stroke-dasharray="1.5 9"')}`;
}
