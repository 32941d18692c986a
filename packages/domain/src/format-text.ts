import type { Coordinates } from './fields';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** "1 photo", "1,200 photos" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${INTEGER_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** "33.75715, −118.21384": five decimals, about one metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`.replaceAll('-', '−');
}

/** "840 kB", "3.2 MB", "18 MB", "1.4 GB" */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_000) return `${Math.ceil(byteCount / 1e3)} kB`;
  if (byteCount < 1e7) return `${Number((byteCount / 1e6).toFixed(1))} MB`;
  if (byteCount < 999e6) return `${Math.round(byteCount / 1e6)} MB`;
  return `${Number((byteCount / 1e9).toFixed(1))} GB`;
}

/** Returns the first character of the first and the last word: "Mia Kim" gives "MK". */
export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
