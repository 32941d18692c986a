import { COLORS, type ColorScheme, RADII, TONE_COLORS, TYPE_SCALE } from './tokens';

/** Returns a `:root` rule with one custom property per color token, such as `--textSecondary`. */
export function buildColorVariables(scheme: ColorScheme): string {
  const declarations = Object.entries(COLORS[scheme]).map(([name, color]) => `--${name}: ${color};`);
  return `:root { color-scheme: ${scheme}; ${declarations.join(' ')} }`;
}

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
