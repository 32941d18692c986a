/** Reports one open when the page is first visible. Returning with the browser's Back button is not an open. */
export function reportOpen(): void {
  const { openUrl } = document.body.dataset;
  const [navigation] = performance.getEntriesByType('navigation');
  const isHistoryNavigation = navigation instanceof PerformanceNavigationTiming && navigation.type === 'back_forward';
  if (!openUrl || isHistoryNavigation) return;
  if (document.visibilityState === 'visible') navigator.sendBeacon(openUrl);
  else document.addEventListener('visibilitychange', reportOpen, { once: true });
}
