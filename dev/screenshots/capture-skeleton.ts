import type { PreviewPhone } from './preview-phone';

/**
 * A local query finishes within a frame, so the page is covered with a copy of itself, made when the skeleton that
 * `openScreen` causes appears. The copy is removed after `captureScreenshot`.
 */
export async function captureSkeleton(
  { page }: PreviewPhone,
  openScreen: () => Promise<void>,
  captureScreenshot: () => Promise<void>,
): Promise<void> {
  await page.locator('#root').evaluate((root) => {
    new MutationObserver((_records, observer) => {
      if (!root.querySelector('[aria-label="Loading"]')) return;
      observer.disconnect();
      const copy = Object.assign(document.createElement('div'), { id: 'skeleton', innerHTML: root.innerHTML });
      copy.style.cssText = 'position: fixed; inset: 0; display: flex';
      document.body.append(copy);
    }).observe(root, { childList: true, subtree: true });
  });
  await openScreen();
  await page.locator('#skeleton').waitFor();
  await captureScreenshot();
  await page.locator('#skeleton').evaluate((copy) => copy.remove());
}
