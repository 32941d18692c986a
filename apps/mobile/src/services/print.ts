/** All lengths are whole points (1/72 inch). */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface PrintService {
  /**
   * Prints `html` to a new PDF in the cache directory and returns its URI. Images and fonts must be data URIs.
   * Android ignores `page.margins`, so `html` must declare the same margins in an `@page` rule.
   */
  printToFile: (html: string, page: PageLayout) => Promise<string>;
}
