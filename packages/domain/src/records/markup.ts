import { z } from 'zod';
import { createTextSchema, idSchema } from '../fields';
import { MAX_SHAPE_COUNT, MAX_SHAPE_POINT_COUNT, MAX_SHAPE_TEXT_LENGTH } from '../limits';
import { writableRecordSchema } from './base';

/** Four decimals are a third of a pixel of an original. */
const unitIntervalSchema = z
  .number()
  .min(0)
  .max(1)
  .overwrite((value) => Math.round(value * 10_000) / 10_000);
const shapeIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** `[x, y]` as fractions of the upright image's width and height, from its top left corner. */
const imagePointSchema = z.tuple([unitIntervalSchema, unitIntervalSchema]);

const shapeSchema = z.object({
  id: shapeIdSchema,
  type: z.enum(['arrow', 'rectangle', 'ellipse', 'freehand', 'text']),
  /** Arrow: tail, tip. Rectangle and ellipse: opposite corners. Freehand: the stroke. Text: the center. */
  points: z.array(imagePointSchema).min(1).max(MAX_SHAPE_POINT_COUNT),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  /** Stroke width in thousandths of the image's long edge. It also scales text. */
  stroke: z.number().positive().max(100),
  text: createTextSchema(MAX_SHAPE_TEXT_LENGTH).optional(),
});

/** A write carries only the shapes that it sets and the ids that it removes. */
export const markupUpdateSchema = z.object({
  shapes: z.array(shapeSchema).max(MAX_SHAPE_COUNT).default([]),
  removed_shape_ids: z.array(shapeIdSchema).max(MAX_SHAPE_COUNT).default([]),
});

export const markupCreateSchema = markupUpdateSchema.extend({
  project_id: idSchema.optional(),
  photo_id: idSchema,
});

export const markupSchema = writableRecordSchema.extend({
  project_id: idSchema,
  photo_id: idSchema,
  shapes: z.array(shapeSchema),
  updated_by: idSchema,
});

export type ImagePoint = z.infer<typeof imagePointSchema>;
export type Shape = z.infer<typeof shapeSchema>;
export type Markup = z.infer<typeof markupSchema>;
