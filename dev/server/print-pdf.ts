import type { Browser } from '@playwright/test';
import type { PageLayout } from '@site-inspection/mobile/src/services/print';

const POINTS_PER_INCH = 72;

/** Prints as Android's WebView does: offline, without scripts, and with only the margins of the `@page` rule. */
export async function printPdf(
  browser: Browser,
  html: string,
  { width, height }: Pick<PageLayout, 'width' | 'height'>,
): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    // Like expo-print, this has no timeout: the caller applies one.
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` });
  } finally {
    await page.close();
  }
}
