import { buildColorVariables, TAG_CSS } from '@site-inspection/design/css';
import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import { CONTENT_WIDTH_PX, PAGE_LAYOUTS, type PaperSize } from '../page-layout';
import { PHOTO_GAP_PX } from '../photo-rows';
import { MAP_CROP_SIZE_PX } from '../report-maps';
import { formatFontCss, TEXT_STYLES } from '../text-layout';

/** Inter as base64 TrueType files, by weight. Other scripts use the system's fonts. */
export type ReportFonts = Record<400 | 600 | 700, string>;

// WebKit prints 1.25 px per point and Chromium 1.33. Both shrink a body that is wider than the page to fit it, so a
// fixed width gives one scale. Contextual alternates are off, because their glyphs are copied as other characters.
const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    width: ${CONTENT_WIDTH_PX}px; color: var(--text); font-family: Inter, sans-serif; ${formatFontCss(TEXT_STYLES.body)}
    font-feature-settings: 'calt' 0; overflow-wrap: anywhere; text-align: left;
  }
  h1, h2, h3, h4, p { unicode-bidi: plaintext; }
  h2 { padding-bottom: 14px; font-size: 28px; line-height: 34px; font-weight: 700; letter-spacing: -0.6px; }
  h3 { ${formatFontCss(TEXT_STYLES.subheading)} letter-spacing: -0.3px; }
  h4 { padding: 4px 0 8px; font-size: 13px; font-weight: 600; color: var(--textSecondary); }
  .unbreakable { break-inside: avoid; }
  .new-page { break-before: page; }
  .section { padding-top: 22px; }
  .new-page > .section:first-child, body > :first-child > .section:first-child { padding-top: 0; }
  .row { display: flex; align-items: center; gap: 10px; }
  .row-top { display: flex; align-items: flex-start; gap: ${PHOTO_GAP_PX}px; }
  .fill { flex: 1; min-width: 0; }
  .headline { ${formatFontCss(TEXT_STYLES.headline)} }
  .note { ${formatFontCss(TEXT_STYLES.note)} color: var(--textSecondary); }
  .strong { font-weight: 600; }
  .prose { padding-bottom: 10px; white-space: pre-wrap; text-align: start; }
  .danger { color: var(--danger); }
  .pin { display: block; flex: none; width: 100%; }
  .tag { padding: 3px 8px; font-size: 11.5px; vertical-align: top; }
  .fields { padding-bottom: 10px; }
  .counts { padding: 8px 0 18px; }
  .count { padding: 14px 16px; border: 1px solid var(--border); border-radius: 16px; }
  .count-value { font-size: 28px; line-height: 36px; font-weight: 700; }
  .table-row { padding: 6px 4px; border-bottom: 1px solid var(--border); }
  .table-header { padding: 7px 4px; border-color: var(--fieldBorder); }
  .table-row > * { flex-shrink: 0; }
  .continuation { gap: 4px; padding-bottom: 10px; white-space: nowrap; }
  .footer { padding-top: 4px; }
  .footer .row { padding-top: 9px; gap: 24px; border-top: 1px solid var(--border); white-space: nowrap; }
  .footer .fill, .continuation p { overflow: hidden; text-overflow: ellipsis; }`;

const COVER_CSS = `
  .logo { display: block; max-width: 180px; max-height: 56px; }
  .initials {
    flex: none; width: 40px; border-radius: 10px; background: var(--text); color: var(--surface);
    font-size: 14px; line-height: 40px; font-weight: 700; text-align: center;
  }
  .company { max-width: 320px; white-space: pre-line; text-align: right; }
  .cover-titles { padding: 26px 0 18px; }
  h1 { padding: 4px 0; letter-spacing: -0.025em; }
  .subtitle { ${formatFontCss(TEXT_STYLES.subtitle)} color: var(--textSecondary); }
  .cover-photo { display: flex; align-items: flex-end; gap: 20px; padding-bottom: 20px; }`;

const CONTENT_CSS = `
  .issue { padding-top: 8px; }
  .issue-header { padding: 10px 0; border-top: 2px solid var(--text); }
  .issue-header .pin { width: 40px; }
  .issue-aside { flex: none; width: ${MAP_CROP_SIZE_PX}px; padding-bottom: 14px; }
  .aside-measurement { padding-top: 5px; }
  .photos { padding-bottom: 14px; }
  figure { flex: none; }
  figcaption { padding-top: 5px; ${formatFontCss(TEXT_STYLES.photoDetails)} color: var(--textSecondary); }
  figcaption .strong { ${formatFontCss(TEXT_STYLES.caption)} color: var(--text); }
  .frame { position: relative; overflow: hidden; border-radius: 8px; }
  .frame > img, .markup, .layer { position: absolute; left: 0; top: 0; width: 100%; height: 100%; }
  .frame > img { object-fit: contain; }
  .placeholder { justify-content: center; padding: 12px; background: var(--fill); text-align: center; }
  .badge {
    position: absolute; padding: 3px 8px; border-radius: 6px; font-size: 11px; line-height: 16px; font-weight: 600;
    background: ${OVERLAY_COLORS.label}; color: ${OVERLAY_COLORS.text};
  }
  .stage { left: 8px; top: 8px; }`;

const MAP_CSS = `
  .map { background: ${OVERLAY_COLORS.gridBackground}; }
  .map-pin { position: absolute; }
  .shape { fill: none; stroke: ${OVERLAY_COLORS.measurement}; stroke-width: 2.5; stroke-linejoin: round; }
  .shape-area { fill: ${OVERLAY_COLORS.measurementFill}; }
  .shape-outline { stroke: ${OVERLAY_COLORS.scrim}; stroke-width: 4.5; }
  .leader { fill: var(--text); stroke: ${OVERLAY_COLORS.text}; stroke-width: 1.5; }
  .shape-label { padding: 0 4px; font-size: 9px; line-height: 14px; white-space: nowrap; transform: translate(-50%, 2px); }
  .scale { left: 12px; bottom: 12px; padding-bottom: 7px; }
  .scale div { height: 6px; border: 2px solid; border-top: 0; }
  .north {
    position: absolute; right: 12px; top: 12px; width: 38px; height: 38px; gap: 0; justify-content: center;
    border-radius: 50%; background: var(--surface); font-weight: 700;
  }
  .north svg { width: 11px; height: 14px; }
  .legend { padding: 10px 0 2px; font-size: 11.5px; }
  .legend .row { flex: none; gap: 4px; }
  .legend svg { width: 20px; }
  .legend .pin path { stroke: none; }
  .legend .note { text-align: right; }`;

export function buildStylesheet(paperSize: PaperSize, fonts: ReportFonts): string {
  const { top, right, bottom, left } = PAGE_LAYOUTS[paperSize].margins;
  // With `swap`, text is still printed if the web view prints before it has decoded a font.
  const fontRules = Object.entries(fonts).map(
    ([weight, base64]) => `@font-face {
      font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64});
    }`,
  );
  const pageRule = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return [
    pageRule,
    ...fontRules,
    buildColorVariables('light'),
    TAG_CSS,
    BASE_CSS,
    COVER_CSS,
    CONTENT_CSS,
    MAP_CSS,
  ].join('\n');
}
