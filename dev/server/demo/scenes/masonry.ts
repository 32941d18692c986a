import {
  buildBlobPath,
  createRandom,
  drawCircle,
  drawCrack,
  drawRect,
  drawRubble,
  drawTexture,
  fillPath,
  LANDSCAPE,
  selectRandomColor,
  type Point,
  PORTRAIT,
  repeatShape,
  type Scene,
  strokePath,
} from './svg';

const BRICK_COLORS = ['#93503a', '#a05c42', '#7f4534', '#8b5340', '#aa6b4c', '#6c4035', '#98573f'];

export function drawCrackedWall(): Scene {
  const random = createRandom(5);
  const bricks = repeatShape(19 * 7, (index) => {
    const row = Math.floor(index / 7);
    const x = (index % 7) * 168 - (row % 2) * 84 + random(-2, 2);
    const y = row * 60 + random(-1.5, 1.5);
    return (
      drawRect(x + 2, y + 4, 157, 49, '#2a211b', 'rx="4" fill-opacity=".6"') +
      drawRect(x, y, 157, 49, selectRandomColor(random, BRICK_COLORS), 'rx="4"')
    );
  });
  const crack: Point[] = [
    [590, 170],
    [580, 295],
    [505, 355],
    [495, 475],
    [500, 590],
    [420, 655],
    [415, 775],
    [470, 840],
    [415, 960],
    [410, 1135],
  ];
  const content = `${drawRect(0, 0, 960, 1280, '#a09888')}${bricks}
    ${fillPath(buildBlobPath(random, [220, 800], 190, 90), '#e6e2d6', 'opacity=".2" filter="url(#blur)"')}
    ${fillPath(buildBlobPath(random, [480, 1120], 620, 130), '#232b16', 'opacity=".45" filter="url(#blur)"')}
    ${drawRect(0, 1135, 960, 145, '#928d83')}${drawRect(0, 1135, 960, 50, 'url(#shade)')}
    ${drawTexture('stains', 0.7)}${drawTexture('relief', 0.45)}${drawTexture('grain', 0.8)}
    ${drawCrack(random, crack, 17)}${drawCrack(
      random,
      [
        [680, 715],
        [585, 655],
        [505, 590],
      ],
      4,
    )}${drawRubble(random, [430, 1180], [260, 45], 90, 52)}`;
  return { ...PORTRAIT, farEdge: 'right', content };
}

export function drawSpalledColumn(): Scene {
  const random = createRandom(6);
  const spall = buildBlobPath(random, [440, 620], 150, 250);
  const structure = 'M0 0H960V130L790 190L830 1280H170L215 170L0 190Z';
  const bars = 'M385 340L378 900M490 340L492 900';
  const ties = 'M270 500L620 488M270 640L620 632M270 780L620 776';
  const content = `<linearGradient id="harbor" x2="0" y2="1">
      <stop stop-color="#8fb2d0"/><stop offset=".55" stop-color="#dbe3e6"/><stop offset=".57" stop-color="#5d7f88"/><stop offset="1" stop-color="#1d3a42"/>
    </linearGradient><clipPath id="spall"><path d="${spall}"/></clipPath>
    ${drawRect(0, 0, 960, 1280, 'url(#harbor)')}${fillPath('M20 100H110L100 960H0ZM880 100H940L955 860H885Z', '#595a56', 'filter="url(#blur)"')}
    ${fillPath(structure, '#aca79c')}${fillPath('M660 140L790 190L830 1280H680Z', '#6f6d68')}${fillPath('M0 0H960V130L790 190L660 140L0 190Z', '#53524e')}
    ${fillPath('M215 172L660 140L790 190L797 380H206Z', 'url(#shade)')}${strokePath('M208 330L663 305L796 345M180 1030L676 1035L820 1020', '#4d4a43', 3, 'opacity=".5"')}
    ${repeatShape(150, () => drawCircle([random(220, 780), random(200, 1280)], random(0.8, 3), '#3a372f', 'fill-opacity=".5"'))}
    ${repeatShape(26, () => drawRect(random(350, 510), 780, random(4, 20), random(150, 440), 'url(#streak)'))}
    ${drawTexture('stains', 0.8, structure)}${drawTexture('relief', 0.15, structure)}${drawTexture('grain', 0.7, structure)}
    ${drawCrack(
      random,
      [
        [500, 190],
        [460, 400],
      ],
      5,
    )}${drawCrack(
      random,
      [
        [350, 1150],
        [400, 840],
      ],
      6,
    )}${strokePath(spall, '#dad6cb', 8, 'opacity=".7"')}
    <g clip-path="url(#spall)">
      ${fillPath(spall, '#82786a')}${drawRubble(random, [440, 620], [220, 340], 260, 50)}${strokePath(bars, '#8c4516', 70, 'opacity=".5" filter="url(#blur)"')}
      ${strokePath(bars + ties, '#000', 24, 'opacity=".45" transform="translate(9 9)"')}${strokePath(bars, '#5f2f18', 28)}${strokePath(bars, '#8b4a22', 33, 'stroke-dasharray="6 12"')}
      ${strokePath(bars, '#c98a52', 6, 'opacity=".45" transform="translate(-7 0)"')}${strokePath(ties, '#743b1c', 15)}
      ${drawTexture('relief', 0.9, spall)}${drawTexture('gravel', 0.5, spall)}${strokePath(spall, '#000', 34, 'opacity=".7" transform="translate(14 16)" filter="url(#blur)"')}
    </g>`;
  return { ...PORTRAIT, content };
}

export function drawStainedCeiling(): Scene {
  const random = createRandom(7);
  const grid = 'M0 130H1280M0 660H1280M-100 0V960M380 0V960M900 0V960';
  const rings = [200, 150, 90, 45].map((radius) => {
    const ring = buildBlobPath(random, [640, 395], radius * 1.1, radius);
    return (
      fillPath(ring, '#a9772e', 'opacity=".2"') +
      strokePath(ring, '#8a5a1e', 12, 'opacity=".14"') +
      strokePath(ring, '#6f4416', 3, 'opacity=".45"')
    );
  });
  const content = `${drawRect(0, 0, 1280, 960, '#d5d2c8')}
    ${repeatShape(3500, () => drawRect(random(0, 1280), random(0, 960), random(1.5, 7), random(1.5, 3), '#6c685d', 'fill-opacity=".45"'))}
    ${rings.join('')}${drawTexture('stains', 0.4)}${drawTexture('grain', 0.7)}
    ${drawRect(380, 660, 520, 300, '#fbfcf8')}${strokePath('M380 810H900', '#dfe3e2', 300, 'stroke-dasharray="3 23"')}
    ${strokePath(grid, '#57544c', 32, 'opacity=".55"')}${strokePath(grid, '#e9e8e2', 25)}`;
  return { ...LANDSCAPE, farEdge: 'bottom', content };
}
