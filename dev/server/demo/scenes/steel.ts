import { CONCRETE_APRON } from './pavement';
import {
  buildBlobPath,
  createRandom,
  drawCircle,
  drawRect,
  drawTexture,
  fillPath,
  LANDSCAPE,
  selectRandomColor,
  repeatShape,
  type Scene,
  strokePath,
} from './svg';

export const CONTAINER_COLORS = [
  '#9c3f2f',
  '#2d5c88',
  '#b9bcb8',
  '#c0702f',
  '#356b58',
  '#7b352c',
  '#3f7ba3',
  '#d5d2c6',
];

export function drawRustedChain(): Scene {
  const flatLinks = repeatShape(4, (index) =>
    drawRect(index * 440 - 190, -95, 310, 190, 'none', 'rx="95" stroke="#000" stroke-width="68"'),
  );
  const uprightLinks = repeatShape(4, (index) => drawRect(index * 440 + 45, -38, 340, 76, '#000', 'rx="38"'));
  const layers = [flatLinks, uprightLinks].map((links) => {
    const group = `<g transform="translate(0 690) rotate(-19)">${links}</g>`;
    return `<g opacity=".75" transform="translate(18 26)" filter="url(#blur)">${group}</g><g filter="url(#bevel)"><g filter="url(#rust)">${group}</g></g>`;
  });
  const stain = strokePath('M0 720L1280 280', '#8c4516', 300, 'opacity=".17" filter="url(#blur)"');
  return {
    ...LANDSCAPE,
    farEdge: 'right',
    content: CONCRETE_APRON + stain + layers.join('') + drawTexture('gravel', 0.4),
  };
}

export function drawCorrodedGirder(): Scene {
  const random = createRandom(8);
  const corrosion =
    buildBlobPath(random, [640, 620], 290, 150) +
    repeatShape(40, () => buildBlobPath(random, [random(0, 1280), random(170, 800)], random(4, 34), random(4, 20)));
  const bolts = repeatShape(16, (index) => {
    const hexagon = 'M-26 0L-13 -23H13L26 0L13 23H-13Z';
    return `<g transform="translate(${475 + (index % 4) * 110} ${305 + Math.floor(index / 4) * 118})">
      ${drawRect(-14, 0, 26, random(70, 150), 'url(#streak)')}${drawCircle([7, 10], 32, '#000', 'fill-opacity=".4"')}${drawCircle([0, 0], 32, '#59341f')}
      ${fillPath(hexagon, index < 8 ? '#6b8d9c' : '#8f4f26', `stroke="#2e1d13" stroke-width="2" transform="rotate(${random(0, 60)})"`)}
      ${drawCircle([2, 3], 13, '#2e1d13')}${drawCircle([0, 0], 12, '#a06a40')}</g>`;
  });
  const content = `${drawRect(0, 0, 1280, 960, '#1b2226')}${drawRect(0, 130, 1280, 660, '#527789')}
    ${drawRect(412, 242, 480, 500, '#000', 'opacity=".6" filter="url(#blur)"')}${drawRect(400, 230, 480, 500, '#5d8496', 'stroke="#8eaebb" stroke-width="3"')}
    ${drawRect(0, 770, 1280, 50, '#86a5b1')}${drawRect(0, 820, 1280, 44, '#42626f')}
    ${repeatShape(70, () => drawRect(random(0, 1280), 130, random(3, 22), random(90, 520), 'url(#streak)'))}
    ${fillPath(corrosion, '#a65c22', 'filter="url(#blur)"')}${strokePath(corrosion, '#c4cdc9', 4, 'opacity=".6"')}${fillPath(corrosion, '#000', 'filter="url(#rust)"')}
    ${fillPath(corrosion, '#57402f', 'opacity=".45"')}${drawTexture('gravel', 0.5, corrosion)}${bolts}${drawRect(0, 130, 1280, 170, 'url(#shade)')}${drawRect(0, 84, 1280, 46, '#7499a8')}
    ${drawTexture('stains', 0.6)}${drawTexture('grain', 0.5)}`;
  return { ...LANDSCAPE, farEdge: 'left', content };
}

export function drawPressureGauge(): Scene {
  const ticks = repeatShape(51, (index) =>
    strokePath(
      `M0 -250v${index % 5 === 0 ? 36 : 18}`,
      '#1c1e20',
      index % 5 === 0 ? 6 : 2.5,
      `transform="rotate(${index * 5.4 - 135})"`,
    ),
  );
  const numbers = repeatShape(6, (index) => {
    const angle = (index * 0.3 - 0.75) * Math.PI;
    return `<text x="${Math.sin(angle) * 172}" y="${18 - Math.cos(angle) * 172}">${index * 2}</text>`;
  });
  const content = `<linearGradient id="pipe" x2="0" y2="1"><stop stop-color="#6d1712"/><stop offset=".25" stop-color="#d9584a"/><stop offset=".5" stop-color="#a3231a"/><stop offset="1" stop-color="#330907"/></linearGradient>
    <linearGradient id="chrome" x2="1" y2="1"><stop stop-color="#fff"/><stop offset=".35" stop-color="#8b9196"/><stop offset=".55" stop-color="#dfe3e5"/><stop offset="1" stop-color="#25282b"/></linearGradient>
    <linearGradient id="brass"><stop stop-color="#5b4316"/><stop offset=".3" stop-color="#dcbd6a"/><stop offset="1" stop-color="#45310f"/></linearGradient>
    <radialGradient id="dial" cx=".53" cy=".54"><stop offset=".85" stop-color="#ecebe2"/><stop offset="1" stop-color="#a3a196"/></radialGradient>
    ${drawRect(0, 0, 1280, 960, '#555a58')}<g filter="url(#blur)">${strokePath('M130 0V960M1130 0V960', '#24292b', 120)}${strokePath('M105 0V960M1105 0V960', '#8c9596', 18)}${drawRect(0, 120, 1280, 90, 'url(#pipe)')}</g>
    ${drawRect(0, 810, 1280, 190, 'url(#pipe)')}${drawRect(600, 690, 80, 130, 'url(#brass)')}${drawRect(570, 765, 140, 62, 'url(#brass)', 'rx="8"')}${drawTexture('stains', 0.7)}
    <g transform="translate(640 410)" font-family="sans-serif" font-size="52" text-anchor="middle" fill="#1c1e20">
      ${drawCircle([20, 26], 315, '#000', 'opacity=".55" filter="url(#blur)"')}${drawCircle([0, 0], 315, 'url(#chrome)')}${drawCircle([0, 0], 288, 'url(#chrome)', 'transform="rotate(180)"')}${drawCircle([0, 0], 274, 'url(#dial)')}
      ${strokePath('M0 -240A240 240 0 0 1 237 -38', '#3f9a5c', 20)}${ticks}${numbers}<text y="130" font-size="38">bar</text>
      ${fillPath('M-10 60L0 -228L10 60Z', '#000', 'opacity=".22" transform="translate(8 12) rotate(-112)"')}${fillPath('M-10 60L0 -228L10 60Z', '#16181a', 'transform="rotate(-112)"')}
      ${drawCircle([0, 0], 22, 'url(#brass)')}${fillPath('M-262 40A265 265 0 0 1 130 -230Q-130 -170 -262 40Z', '#fff', 'opacity=".3"')}
    </g>${drawTexture('grain', 0.25)}`;
  return { ...LANDSCAPE, content };
}

export function drawContainerStacks(): Scene {
  const random = createRandom(11);
  const stacks = [4, 3, 4, 2].map((tierCount, column) =>
    repeatShape(tierCount, (tier) => {
      const color = selectRandomColor(random, CONTAINER_COLORS);
      return `<g transform="translate(${column * 322} ${610 - tier * 126})">${drawRect(-4, 0, 322, 127, '#15171a')}${drawRect(0, 0, 314, 122, color)}
        ${strokePath('M12 61H304', '#000', 106, 'stroke-opacity=".28" stroke-dasharray="4 9"')}${strokePath('M18 61H304', '#fff', 106, 'stroke-opacity=".16" stroke-dasharray="2 11"')}
        ${repeatShape(7, () => drawRect(random(0, 300), 4, random(3, 14), random(30, 115), 'url(#streak)'))}${drawRect(8, 7, 298, 14, 'url(#shade)')}
        <text x="205" y="34" font-family="sans-serif" font-size="12" font-weight="700" fill="#fff">NYDU ${Math.round(random(1e5, 9e5))}</text></g>`;
    }),
  );
  const ground = 'M0 735H1280V960H0Z';
  const content = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3f7bbd"/><stop offset=".7" stop-color="#cfe0ea"/></linearGradient>
    <filter id="clouds" x="0" y="0" width="100%" height="100%"><feTurbulence type="fractalNoise" baseFrequency=".003 .009" numOctaves="4" seed="9"/><feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  3.2 0 0 0 -1.5"/></filter>
    ${drawRect(0, 0, 1280, 960, 'url(#sky)')}${drawRect(0, 0, 1280, 500, '#fff', 'filter="url(#clouds)"')}
    ${strokePath('M1020 600V230M1170 600V230M700 230H1280M1020 400H1170', '#55728c', 17)}${strokePath('M1020 400L1170 230L1040 80L1020 230M730 230L1040 80L880 230M1040 80L1270 230', '#55728c', 6)}
    ${fillPath(ground, '#85837e')}${strokePath('M0 830H1280', '#d2ac3e', 9)}${drawTexture('gravel', 0.3, ground)}${drawRect(0, 735, 1280, 60, 'url(#shade)')}
    ${stacks.join('')}${drawTexture('stains', 0.35)}${drawTexture('grain', 0.15)}`;
  return { ...LANDSCAPE, farEdge: 'right', content };
}
