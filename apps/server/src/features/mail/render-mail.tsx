/** @jsxImportSource preact */
import { COLORS, RADII, TYPE_SCALE } from '@site-inspection/design/tokens';
import type { JSX } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { MailMessage } from '../../ports/mailer';
import { APP_NAME } from './app-links';
import { buildFontStyle } from './font-style';

interface MailContent {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  button: { label: string; url: string };
  footnote: string;
}

const colors = COLORS.light;

// Many mail clients support only tables and inline styles.
const STYLES = {
  body: `margin: 0; padding: 24px 16px; background: ${colors.background};`,
  column:
    'width: 100%; margin: 0 auto; border-spacing: 0; max-width: 480px; table-layout: fixed; overflow-wrap: break-word;',
  brand: `${buildFontStyle(TYPE_SCALE.headline)} padding: 8px 25px 16px; color: ${colors.accent};`,
  card: `padding: 28px 24px 24px; background: ${colors.surface}; border: 1px solid ${colors.border}; border-radius: ${RADII.card}px;`,
  heading: `${buildFontStyle(TYPE_SCALE.section)} margin: 0 0 12px; color: ${colors.text};`,
  paragraph: `${buildFontStyle({ ...TYPE_SCALE.body, lineHeight: 22 })} margin: 0 0 20px; color: ${colors.textSecondary};`,
  code: `${buildFontStyle({ ...TYPE_SCALE.title, letterSpacing: 8 })} margin: 0 0 16px; padding: 18px 0 18px 8px; text-align: center; color: ${colors.text}; background: ${colors.accentSurface}; border-radius: ${RADII.field}px;`,
  button: `${buildFontStyle(TYPE_SCALE.headline)} display: block; padding: 15px 16px; text-align: center; text-decoration: none; color: ${colors.onAccent}; background: ${colors.accent}; border-radius: ${RADII.button}px;`,
  footnote: `${buildFontStyle(TYPE_SCALE.caption)} padding: 16px 25px; color: ${colors.textSecondary};`,
};

// A client that supports neither style elements nor this media query keeps the inline colors.
const DARK_CSS = `@media (prefers-color-scheme: dark) {
  body { background: ${COLORS.dark.background} !important; }
  h1 { color: ${COLORS.dark.text} !important; }
  p, .footnote { color: ${COLORS.dark.textSecondary} !important; }
  a { color: ${COLORS.dark.onAccent} !important; background: ${COLORS.dark.accent} !important; }
  .brand { color: ${COLORS.dark.accent} !important; }
  .card { background: ${COLORS.dark.surface} !important; border-color: ${COLORS.dark.border} !important; }
  .code { color: ${COLORS.dark.text} !important; background: ${COLORS.dark.accentSurface} !important; }
}`;

/** Renders the HTML part and the text part from the same content. */
export function renderMail(content: MailContent): MailMessage {
  const { to, subject, heading, paragraphs, code, button, footnote } = content;
  return {
    to,
    subject,
    text: [heading, ...paragraphs, code, `${button.label}:\n${button.url}`, footnote, APP_NAME]
      .filter(Boolean)
      .join('\n\n'),
    html: `<!doctype html>${renderToString(<MailDocument {...content} />)}`,
  };
}

function MailDocument({ subject, heading, paragraphs, code, button, footnote }: MailContent): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{subject}</title>
        <style>{DARK_CSS}</style>
      </head>
      <body style={STYLES.body}>
        <table role="presentation" style={STYLES.column}>
          <tr>
            <td class="brand" style={STYLES.brand}>
              {APP_NAME}
            </td>
          </tr>
          <tr>
            <td class="card" style={STYLES.card}>
              <h1 style={STYLES.heading}>{heading}</h1>
              {paragraphs.map((paragraph) => (
                <p key={paragraph} style={STYLES.paragraph}>
                  {paragraph}
                </p>
              ))}
              {code && (
                <p class="code" style={STYLES.code}>
                  {code}
                </p>
              )}
              <a href={button.url} target="_blank" style={STYLES.button}>
                {button.label}
              </a>
            </td>
          </tr>
          <tr>
            <td class="footnote" style={STYLES.footnote}>
              {footnote}
            </td>
          </tr>
        </table>
      </body>
    </html>
  );
}
