/** @jsxImportSource preact */
import { COLORS } from '@site-inspection/design/tokens';
import type { ComponentChildren, JSX } from 'preact';

interface DocumentProps {
  title: string;
  /** The link's own path, if displaying this page is an open. */
  openedPath?: string;
  children: ComponentChildren;
}

export function Document({ title, openedPath, children }: DocumentProps): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="theme-color" media="(prefers-color-scheme: light)" content={COLORS.light.background} />
        <meta name="theme-color" media="(prefers-color-scheme: dark)" content={COLORS.dark.background} />
        <title>{title}</title>
        <link rel="icon" type="image/svg+xml" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/assets/tokens.css" />
        <link rel="stylesheet" href="/assets/link-page.css" />
        <script type="module" src="/assets/link-page.js" />
        {openedPath && (
          <noscript>
            <link rel="stylesheet" href={`${openedPath}/open.css`} />
          </noscript>
        )}
      </head>
      <body data-open-url={openedPath && `${openedPath}/opens`}>{children}</body>
    </html>
  );
}
