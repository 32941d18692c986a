import type { Coordinates } from './fields';

const MAX_TEXT_LENGTH = 100;
/** Hemisphere, sign, degrees, minutes, seconds, hemisphere. Only the degrees are required. */
const ANGLE_PATTERN =
  /^([NSEW])? ?([+-])? ?(\d+(?:\.\d+)?)(?:[° ]+(\d+(?:\.\d+)?)(?:[' ]+(\d+(?:\.\d+)?))?)? ?[°'"]? ?([NSEW])?$/;

interface Angle {
  degrees: number;
  /** Null if the text names no hemisphere. */
  axis: 'lat' | 'lng' | null;
}

/** Reads a latitude and a longitude as people write them. Returns null if `text` is invalid or ambiguous. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeSymbols(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) return null;
  // A comma may be a decimal mark, and a space may precede minutes, so every separator is tried.
  const readings = [...normalizedText.matchAll(/ ?[,;/] ?| /g)].flatMap((separator) => {
    const first = parseAngle(normalizedText.slice(0, separator.index));
    const second = parseAngle(normalizedText.slice(separator.index + separator[0].length));
    return (first && second && combineAngles(first, second)) ?? [];
  });
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

function normalizeSymbols(text: string): string {
  return text
    .replace(/[−‐‑–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[NSEW]/g, ' $& ')
    .replace(/[\s()[\]\u200B-\u200F\u202A-\u202E]+/g, ' ')
    .trim();
}

function parseAngle(text: string): Angle | null {
  const [, prefix, sign, degrees, minutes, seconds, suffix] = ANGLE_PATTERN.exec(text.replaceAll(',', '.')) ?? [];
  if (degrees === undefined || [prefix, sign, suffix].filter(Boolean).length > 1) return null;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined).map(Number);
  if (!parts.slice(0, -1).every(Number.isInteger) || parts.slice(1).some((part) => part >= 60)) return null;

  const magnitude = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const hemisphere = prefix ?? suffix;
  const signedDegrees = sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? 0 - magnitude : magnitude;
  if (!hemisphere) return { degrees: signedDegrees, axis: null };
  return { degrees: signedDegrees, axis: hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lng' };
}

function combineAngles(first: Angle, second: Angle): Coordinates | null {
  const [latitude, longitude] = first.axis === 'lng' ? [second, first] : [first, second];
  const hasValidAxes =
    latitude.axis === null ? longitude.axis === null : latitude.axis === 'lat' && longitude.axis === 'lng';
  if (!hasValidAxes || Math.abs(latitude.degrees) > 90 || Math.abs(longitude.degrees) > 180) return null;
  return { lat: latitude.degrees, lng: longitude.degrees };
}
