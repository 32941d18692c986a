const FONT_FAMILIES = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

interface TextStyle {
  fontSize: number;
  lineHeight: number;
  fontWeight: number;
  letterSpacing: number;
}

/** Returns the CSS declarations of a type scale entry. Mail loads no web font, so system fonts follow Inter. */
export function buildFontStyle({ fontSize, lineHeight, fontWeight, letterSpacing }: TextStyle): string {
  return `font: ${fontWeight} ${fontSize}px/${lineHeight}px ${FONT_FAMILIES}; letter-spacing: ${letterSpacing}px;`;
}
