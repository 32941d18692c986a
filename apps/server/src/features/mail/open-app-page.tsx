/** @jsxImportSource preact */
import { createHash } from 'node:crypto';
import mapPinIcon from '@lucide/icons/icons/map-pin';
import scanIcon from '@lucide/icons/icons/scan';
import { buildColorVariables } from '@site-inspection/design/css';
import { Icon } from '@site-inspection/design/html/icon';
import { RADII, TYPE_SCALE } from '@site-inspection/design/tokens';
import type { Response } from 'express';
import type { JSX } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { APP_NAME, type AppPath, getAppUrl } from './app-links';
import { buildFontStyle } from './font-style';

interface PageContent {
  heading: string;
  description: string;
  appPath: AppPath;
  hint: string;
}

const STYLESHEET = `
  ${buildColorVariables('light')}
  @media (prefers-color-scheme: dark) { ${buildColorVariables('dark')} }
  * { box-sizing: border-box; margin: 0; }
  body { ${buildFontStyle(TYPE_SCALE.body)} display: grid; place-items: center; min-height: 90vh; padding: 24px;
    color: var(--textSecondary); background: var(--background); }
  main { width: 100%; max-width: 380px; }
  h1 { ${buildFontStyle(TYPE_SCALE.title)} margin: 24px 0 8px; color: var(--text); }
  a { ${buildFontStyle(TYPE_SCALE.headline)} display: block; margin: 24px 0; padding: 15px 16px; text-align: center;
    text-decoration: none; color: var(--onAccent); background: var(--accent); border-radius: ${RADII.button}px; }
  a:active { opacity: 0.8; }
  a:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
  .logo { display: grid; place-items: center; width: 60px; height: 60px; border-radius: ${RADII.card}px;
    color: var(--onAccent); background: var(--accent); }
  .icon { grid-area: 1 / 1; width: 40px; stroke-width: 1.6; }
  .icon + .icon { width: 20px; stroke-width: 2.8; }
  .hint { ${buildFontStyle(TYPE_SCALE.caption)} padding-top: 16px; border-top: 1px solid var(--border); }`;

const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET).digest('base64');
const CONTENT_SECURITY_POLICY = `default-src 'none'; style-src 'sha256-${STYLESHEET_HASH}'; frame-ancestors 'none'`;

export function sendOpenAppPage(response: Response, content: PageContent): void {
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'X-Robots-Tag': 'noindex' })
    .send(`<!doctype html>${renderToString(<OpenAppPage {...content} />)}`);
}

function OpenAppPage({ heading, description, appPath, hint }: PageContent): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${heading} · ${APP_NAME}`}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLESHEET }} />
      </head>
      <body>
        <main>
          <div class="logo">
            <Icon icon={scanIcon} />
            <Icon icon={mapPinIcon} />
          </div>
          <h1>{heading}</h1>
          <p>{description}</p>
          <a href={getAppUrl(appPath)}>Open the app</a>
          <p class="hint">{hint}</p>
        </main>
      </body>
    </html>
  );
}
