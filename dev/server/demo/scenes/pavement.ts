import {
  buildBlobPath,
  createRandom,
  drawCrack,
  drawRect,
  drawRubble,
  drawTexture,
  fillPath,
  LANDSCAPE,
  type Point,
  type Random,
  repeatShape,
  type Scene,
  strokePath,
} from './svg';

const TRUCK_LANE =
  drawRect(0, 0, 1280, 960, '#68696b') +
  strokePath('M470 0V960M900 0V960', '#2c2d30', 110, 'opacity=".12"') +
  strokePath('M235 0V960M290 0V960', '#c9a33c', 30) +
  strokePath('M1060 0V960', '#cfcfc9', 34, 'stroke-dasharray="330 190"') +
  drawTexture('stains', 0.6) +
  drawTexture('gravel', 0.5) +
  drawTexture('grain', 0.8);

export const CONCRETE_APRON =
  drawRect(0, 0, 1280, 960, '#a39e94') +
  strokePath('M0 163L1280 103M243 0L303 960M1083 0L1143 960', '#cbc7bd', 9) +
  strokePath('M0 160L1280 100M240 0L300 960M1080 0L1140 960', '#37332d', 7) +
  drawTexture('stains', 0.7) +
  drawTexture('relief', 0.18) +
  drawTexture('grain', 0.75);

export function drawPothole(): Scene {
  const random = createRandom(1);
  const content =
    TRUCK_LANE +
    drawRadialCracks(random, [650, 540], 170) +
    drawHole(random, [650, 540], 200, 44) +
    drawRubble(random, [720, 770], [330, 110], 110, 40);
  return { ...LANDSCAPE, farEdge: 'top', content };
}

export function drawPatchedPothole(): Scene {
  const patch = 'M390 290L915 280L925 790L385 800Z';
  const content =
    TRUCK_LANE +
    fillPath(patch, '#323336') +
    strokePath(patch, '#18181a', 20) +
    drawTexture('gravel', 0.6, patch) +
    drawTexture('stains', 0.5, patch) +
    drawTexture('grain', 0.5);
  return { ...LANDSCAPE, farEdge: 'top', content };
}

export function drawCrackedAsphalt(): Scene {
  const random = createRandom(2);
  const columnCount = 9;
  const nodes = Array.from({ length: 81 }, (_value, index): Point => [
    370 + (index % columnCount) * 74 + random(-30, 30),
    220 + Math.floor(index / columnCount) * 76 + random(-30, 30),
  ]);
  const cracks = nodes.flatMap((node, index) => {
    const rightNode = (index + 1) % columnCount === 0 ? undefined : nodes[index + 1];
    const width = 13 - Math.hypot(node[0] - 650, node[1] - 520) / 31;
    return [rightNode, nodes[index + columnCount]].map((neighbor) =>
      neighbor && width > random(0, 2) ? drawCrack(random, [node, neighbor], width) : '',
    );
  });
  return { ...LANDSCAPE, farEdge: 'top', content: TRUCK_LANE + cracks.join('') };
}

export function drawCollapsedApron(): Scene {
  const random = createRandom(3);
  const hazardLine = 'M0 70L1280 10';
  const content =
    CONCRETE_APRON +
    strokePath(hazardLine, '#d6aa28', 56, 'opacity=".85"') +
    strokePath(hazardLine, '#26241f', 56, 'opacity=".85" stroke-dasharray="70"') +
    drawRadialCracks(random, [640, 550], 250) +
    drawHole(random, [640, 550], 280, 210) +
    drawRubble(random, [620, 860], [430, 70], 120, 55);
  return { ...LANDSCAPE, farEdge: 'top', content };
}

export function drawDisplacedDrainCover(): Scene {
  const random = createRandom(4);
  const frame = 'M370 320H760V750H370Z';
  const grate = 'M0 0H340V380H0Z';
  const slots = repeatShape(16, (index) =>
    drawRect(
      28 + (index % 8) * 37.5,
      30 + Math.floor(index / 8) * 170,
      20,
      150,
      '#17130f',
      'rx="9" stroke="#a8744a" stroke-opacity=".5" stroke-width="2"',
    ),
  );
  const content = `${CONCRETE_APRON}${drawCrack(
    random,
    [
      [160, 900],
      [370, 750],
    ],
    6,
  )}${drawCrack(
    random,
    [
      [900, 130],
      [760, 320],
    ],
    5,
  )}
    ${fillPath(frame, '#0b0b0a')}${fillPath('M370 320H760L715 500H415Z', '#453f36')}${fillPath('M760 320V750H715V500Z', '#5d5548')}${fillPath('M370 320V750H415V500Z', '#211e1a')}
    ${strokePath(frame, '#4d3a2e', 28)}${drawTexture('relief', 0.8, 'M356 306H774V764H356Z')}
    <g transform="translate(690 340) rotate(17)">
      ${fillPath(grate, '#000', 'opacity=".7" transform="translate(22 30)" filter="url(#blur)"')}${fillPath(grate, '#2b1a12', 'transform="translate(6 18)"')}
      ${fillPath(grate, '#000', 'filter="url(#rust)"')}${fillPath(grate, '#3a3532', 'opacity=".45"')}${drawTexture('gravel', 0.5, grate)}${slots}
    </g>${drawRubble(random, [450, 830], [330, 80], 60, 48)}`;
  return { ...LANDSCAPE, farEdge: 'top', content };
}

function drawRadialCracks(random: Random, [x, y]: Point, radius: number): string {
  return repeatShape(13, (index) => {
    const points = [random(1.6, 2.2), 1.35, 0.9].map((scale): Point => {
      const angle = index * 0.483 + random(-0.14, 0.14);
      return [x + Math.cos(angle) * radius * scale, y + Math.sin(angle) * radius * scale];
    });
    return drawCrack(random, points, random(2, 7));
  });
}

function drawHole(random: Random, [x, y]: Point, radius: number, depth: number): string {
  const rim = buildBlobPath(random, [x, y], radius * 1.1, radius * 0.92);
  const floor = buildBlobPath(random, [x + 10, y + depth], radius, radius * 0.85);
  const puddle = buildBlobPath(random, [x + 20, y + depth + 25], radius * 0.65, radius * 0.45);
  return `<clipPath id="rim"><path d="${rim}"/></clipPath>
    <linearGradient id="puddle" x2=".3" y2="1"><stop stop-color="#2f2d27"/><stop offset="1" stop-color="#93a3ad"/></linearGradient>
    ${strokePath(rim, '#c4c0b6', 7, 'opacity=".5"')}
    <g clip-path="url(#rim)">
      ${fillPath(rim, '#57524a')}${fillPath(rim, '#2b241d', `transform="translate(0 ${depth / 4})"`)}${fillPath(floor, '#5f5344')}
      ${drawTexture('relief', 1, rim)}${drawTexture('gravel', 0.9, rim)}${drawRubble(random, [x, y + depth], [radius * 1.3, radius * 0.8], 260, 32)}
      ${strokePath(puddle, '#211c15', 16, 'opacity=".45"')}${fillPath(puddle, 'url(#puddle)')}
      ${strokePath(rim, '#000', 60, 'opacity=".55" transform="translate(26 44)" filter="url(#blur)"')}
    </g>`;
}
