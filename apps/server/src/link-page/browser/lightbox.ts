import type PhotoSwipe from 'photoswipe';
import PhotoSwipeLightbox from 'photoswipe/lightbox';

/** Opens the page's photo links in PhotoSwipe, whose main module loads on the first click. */
export function startLightbox(): void {
  const lightbox = new PhotoSwipeLightbox({
    gallery: 'main',
    children: '.photo-item',
    pswpModule: () => import('photoswipe'),
    bgOpacity: 1,
    padding: { top: 60, bottom: 120, left: 0, right: 0 },
    errorMsg: 'This photo could not be loaded. Reload the page to try again.',
  });

  // PhotoSwipe resizes the image at each zoom level, so the markup follows that size.
  lightbox.on('imageSizeChange', ({ slide, width, height }) => {
    const markup =
      slide.container.querySelector('.markup') ?? slide.data.element?.querySelector('.markup')?.cloneNode(true);
    if (!(markup instanceof SVGElement)) return;
    markup.style.width = `${width}px`;
    markup.style.height = `${height}px`;
    slide.container.append(markup);
  });
  lightbox.on('uiRegister', () => {
    lightbox.pswp?.element?.setAttribute('aria-label', 'Photo viewer');
    lightbox.pswp?.element?.setAttribute('aria-modal', 'true');
    lightbox.pswp?.ui?.registerElement({ name: 'caption', appendTo: 'root', onInit: bindCaption });
  });
  lightbox.init();
}

function bindCaption(caption: HTMLElement, viewer: PhotoSwipe): void {
  caption.setAttribute('aria-live', 'polite');
  // A long caption scrolls, so it must be focusable, and its wheel events must not pan the photo.
  caption.tabIndex = 0;
  caption.addEventListener('wheel', (event) => event.stopPropagation(), { passive: true });
  viewer.on('change', () => {
    const template = viewer.currSlide?.data.element?.querySelector('template');
    caption.replaceChildren(template?.content.cloneNode(true) ?? '');
  });
}
