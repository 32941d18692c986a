import { z } from 'zod';
import { createTextSchema, geoPointSchema, idSchema } from '../fields';
import { MAX_MEASUREMENT_POINT_COUNT, MAX_TITLE_LENGTH } from '../limits';
import { writableRecordSchema } from './base';

const editableFields = {
  issue_id: idSchema.nullable(),
  /** Applies only while `issue_id` is null: an attached measurement has its issue's phase. */
  phase_id: idSchema.nullable(),
  label: createTextSchema(MAX_TITLE_LENGTH),
  points: z.array(geoPointSchema).max(MAX_MEASUREMENT_POINT_COUNT),
};

export const measurementUpdateSchema = z.object(editableFields).partial();

export const measurementCreateSchema = z.object({
  project_id: idSchema,
  issue_id: editableFields.issue_id.default(null),
  phase_id: editableFields.phase_id.default(null),
  label: editableFields.label.default(''),
  points: editableFields.points,
  kind: z.enum(['distance', 'area']),
});

export const measurementSchema = writableRecordSchema.extend({
  ...measurementCreateSchema.shape,
  /** Metres or square metres, always computed from `points`. */
  value_m: z.number(),
  created_by: idSchema,
});

export type Measurement = z.infer<typeof measurementSchema>;
export type MeasurementKind = Measurement['kind'];
