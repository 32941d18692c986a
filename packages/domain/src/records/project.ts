import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../fields';
import {
  DEFAULT_TILE_RADIUS_M,
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_TILE_RADIUS_M,
  MAX_TITLE_LENGTH,
  MIN_TILE_RADIUS_M,
} from '../limits';
import { writableRecordSchema } from './base';

const projectFields = {
  name: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a name for the project.'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  client_name: createTextSchema(MAX_TITLE_LENGTH),
  center_lat: latitudeSchema,
  center_lng: longitudeSchema,
  tile_radius_m: z.int().min(MIN_TILE_RADIUS_M).max(MAX_TILE_RADIUS_M),
  archived: z.boolean(),
};

export const projectSchema = writableRecordSchema.extend({ workspace_id: idSchema, ...projectFields });
export const projectUpdateSchema = z.object(projectFields).partial();
export const projectCreateSchema = z.object({
  ...projectFields,
  description: projectFields.description.default(''),
  address: projectFields.address.default(''),
  client_name: projectFields.client_name.default(''),
  tile_radius_m: projectFields.tile_radius_m.default(DEFAULT_TILE_RADIUS_M),
  archived: projectFields.archived.default(false),
});

const phaseFields = {
  name: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a name for the phase.'),
  order: z.int32(),
  start_date: calendarDateSchema.nullable(),
  end_date: calendarDateSchema.nullable(),
};

export const phaseSchema = writableRecordSchema.extend({ project_id: idSchema, ...phaseFields });
export const phaseUpdateSchema = z.object(phaseFields).partial();
export const phaseCreateSchema = z.object({
  project_id: idSchema,
  name: phaseFields.name,
  order: phaseFields.order.default(0),
  start_date: phaseFields.start_date.default(null),
  end_date: phaseFields.end_date.default(null),
});

export type Project = z.infer<typeof projectSchema>;
export type Phase = z.infer<typeof phaseSchema>;
