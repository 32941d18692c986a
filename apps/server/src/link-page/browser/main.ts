import { enhanceFilterMenus } from './filter-menus';
import { startLightbox } from './lightbox';
import { reportOpen } from './report-open';

function localizeDates(): void {
  const format = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long' });
  for (const time of document.querySelectorAll<HTMLTimeElement>('time.local-date')) {
    time.textContent = format.format(new Date(time.dateTime));
  }
}

async function loadMap(): Promise<void> {
  const container = document.querySelector<HTMLElement>('.map');
  const { basePath, mapUrl } = container?.dataset ?? {};
  if (!container || !basePath || !mapUrl) return;
  const { startMap } = await import('./map');
  await startMap(container, basePath, mapUrl);
}

reportOpen();
localizeDates();
enhanceFilterMenus();
startLightbox();
loadMap().catch((error: unknown) => {
  document.querySelector('.map-error')?.removeAttribute('hidden');
  reportError(error);
});
