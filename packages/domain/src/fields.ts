import { z } from 'zod';

/** 9999-12-31T23:59:59.999Z: the last instant that formats with a four-digit year. */
const MAX_INSTANT_MS = 253_402_300_799_999;
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Removes NUL and replaces lone surrogates, which PostgreSQL rejects, then applies NFC and trims. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\uFFFD'))
    .normalize('NFC')
    .trim();
}

/** Text that may be empty. Validation messages are shown to users beside the field. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

export const idSchema = z.uuid().toLowerCase();
/** Epoch milliseconds. */
export const instantSchema = z.int().min(0).max(MAX_INSTANT_MS);
/** `YYYY-MM-DD`. PostgreSQL has no year 0. */
export const calendarDateSchema = z.iso.date().refine((date) => !date.startsWith('0000'));
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
/** `[lat, lng]`. */
export const geoPointSchema = z.tuple([latitudeSchema, longitudeSchema]);

export type GeoPoint = z.infer<typeof geoPointSchema>;

export interface Coordinates {
  lat: number;
  lng: number;
}
