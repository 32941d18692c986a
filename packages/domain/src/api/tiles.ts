import { z } from 'zod';
import { MAX_MAP_ZOOM } from '../tile-math';

export const tileSourceInfoSchema = z.object({
  /** Changes when the operator configures another source. It does not reveal the source's URL. */
  source_id: z.string(),
  attribution: z.string(),
  max_zoom: z.int(),
});

const tileIndexSchema = z.coerce.number().int().min(0);

export const tileParamsSchema = z.object({
  z: tileIndexSchema.max(MAX_MAP_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export type TileSourceInfo = z.infer<typeof tileSourceInfoSchema>;
