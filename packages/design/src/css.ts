import { COLORS, type ColorScheme, CONTROL_HEIGHT, OVERLAY_COLORS, RADII, TONE_COLORS, TYPE_SCALE } from './tokens';

/** Returns a rule for `selector` with one custom property per color token, such as `--textSecondary`. */
export function buildColorVariables(scheme: ColorScheme, selector = ':root'): string {
  const declarations = Object.entries(COLORS[scheme]).map(([name, color]) => `--${name}: ${color};`);
  return `${selector} { color-scheme: ${scheme}; ${declarations.join(' ')} }`;
}

const SHARED_DECLARATIONS = [
  ...Object.entries(OVERLAY_COLORS).map(([name, color]) => `--overlay-${name}: ${color};`),
  ...Object.entries(RADII).map(([name, radius]) => `--radius-${name}: ${radius}px;`),
  `--control-height: ${CONTROL_HEIGHT}px;`,
];

/** The tokens that are the same in both schemes, such as `--overlay-label` and `--radius-card`. */
export const SHARED_VARIABLES_CSS = `:root { ${SHARED_DECLARATIONS.join(' ')} }`;

const TONE_RULES = Object.entries(TONE_COLORS).map(
  ([tone, { text, surface }]) => `.tag-${tone} { color: var(--${text}); background: var(--${surface}); }`,
);

export const TAG_CSS = `
  .tag {
    display: inline-flex; align-items: center; gap: 4px; padding: 4px 8px; white-space: nowrap;
    border-radius: ${RADII.tag}px; font-weight: ${TYPE_SCALE.tag.fontWeight};
    font-size: ${TYPE_SCALE.tag.fontSize}px; line-height: ${TYPE_SCALE.tag.lineHeight}px;
  }
  .tag .icon { width: 14px; height: 14px; }
  ${TONE_RULES.join('\n')}`;
