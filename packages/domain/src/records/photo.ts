import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, latitudeSchema, longitudeSchema } from '../fields';
import { MAX_CAPTION_LENGTH } from '../limits';
import { writableRecordSchema } from './base';
import { locationLabelSchema } from './location-label';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const editableFields = {
  phase_id: idSchema.nullable(),
  caption: createTextSchema(MAX_CAPTION_LENGTH),
  location_label: locationLabelSchema,
};

/** Capture time and position are evidence: an update cannot change them. */
export const photoUpdateSchema = z.object(editableFields).partial();

export const photoCreateSchema = z.object({
  project_id: idSchema,
  phase_id: editableFields.phase_id.default(null),
  caption: editableFields.caption.default(''),
  location_label: editableFields.location_label.default(null),
  taken_at: instantSchema,
  /** Local time minus UTC where the photo was taken. */
  utc_offset_minutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).default(0),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  accuracy_m: z.number().min(0).nullable().default(null),
  heading: z.number().min(0).max(360).nullable().default(null),
  imported: z.boolean().default(false),
  /** Upright pixel size. The server replaces both with the decoded size when the file arrives. */
  width: z.int32().min(1),
  height: z.int32().min(1),
});

export const photoSchema = writableRecordSchema.extend({
  ...photoCreateSchema.shape,
  author_id: idSchema,
  media_url: z.string().nullable(),
  sha256: z.string().nullable(),
  byte_count: z.int().nullable(),
  /** When the server stored the file. */
  received_at: instantSchema.nullable(),
});

export type Photo = z.infer<typeof photoSchema>;
