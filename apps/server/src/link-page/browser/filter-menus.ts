/** Closes the open filter menu on Escape and on a click outside it. */
export function enhanceFilterMenus(): void {
  document.addEventListener('click', (event) => {
    const menu = findOpenMenu();
    if (menu && !event.composedPath().includes(menu)) menu.open = false;
  });
  document.addEventListener('keydown', (event) => {
    const menu = findOpenMenu();
    if (!menu || event.key !== 'Escape') return;
    menu.open = false;
    menu.querySelector('summary')?.focus();
  });
}

function findOpenMenu(): HTMLDetailsElement | null {
  return document.querySelector<HTMLDetailsElement>('details.filter[open]');
}
