import { AppError, parseInput } from './errors';
import type { Fields } from './field-merge';
import { MAX_SHAPE_COUNT } from './limits';
import { computeMeasurementValue } from './measurement-geometry';
import { markupUpdateSchema, type Shape } from './records/markup';
import { measurementSchema } from './records/measurement';
import {
  AUTHOR_COLUMNS,
  listColumnNames,
  RECORD_SCHEMAS,
  type SyncedRecord,
  type WritableTable,
  WRITE_SCHEMAS,
} from './tables';

const COORDINATE_PAIRS = [
  ['lat', 'lng'],
  ['center_lat', 'center_lng'],
] as const;

const geometrySchema = measurementSchema.pick({ kind: true, points: true });

/** Validates the fields of a create or an update, and returns those that a phone may write. */
export function parseWriteFields(table: WritableTable, operation: 'create' | 'update', input: unknown): Fields {
  const parsedEntries = Object.entries(parseInput(WRITE_SCHEMAS[table][operation], input));
  const fields: Fields = Object.fromEntries(parsedEntries.filter(([, value]) => value !== undefined));
  for (const [latColumn, lngColumn] of COORDINATE_PAIRS) {
    if (typeof fields[latColumn] !== typeof fields[lngColumn]) {
      throw new AppError('invalid_input', `${latColumn} and ${lngColumn} must be written together`);
    }
  }
  return fields;
}

/** Returns the fields of the update that makes `record` equal to `target`. Coordinates stay in pairs. */
export function diffWriteFields(table: WritableTable, record: Fields, target: Fields): Fields {
  if (table === 'comments') return {};
  const recordFields = parseWriteFields(table, 'update', record);
  const targetFields = parseWriteFields(table, 'update', target);
  const hasChanged = (column: string): boolean =>
    JSON.stringify(recordFields[column]) !== JSON.stringify(targetFields[column]);
  const changedCoordinates: string[] = COORDINATE_PAIRS.filter((pair) => pair.some(hasChanged)).flat();
  return Object.fromEntries(
    Object.entries(targetFields).filter(([column]) => hasChanged(column) || changedCoordinates.includes(column)),
  );
}

interface RecordOrigin {
  id: string;
  workspaceId: string;
  userId: string;
  time: number;
}

/** Returns the record that a create with parsed `fields` produces. Columns that nothing sets are null. */
export function buildRecord(
  table: WritableTable,
  fields: Fields,
  { id, workspaceId, userId, time }: RecordOrigin,
): SyncedRecord<WritableTable> {
  const emptyRecord = Object.fromEntries(
    listColumnNames(table).map((column) => [column, column === AUTHOR_COLUMNS[table] ? userId : null]),
  );
  const metadata = { id, workspace_id: workspaceId, sync_version: 0, created_at: time, updated_at: time };
  return RECORD_SCHEMAS[table].parse({ ...emptyRecord, ...applyWriteFields(table, metadata, fields) });
}

/** Returns `record` with parsed `fields` applied and derived columns updated. Phone and server both use it. */
export function applyWriteFields(table: WritableTable, record: Fields, fields: Fields): Fields {
  if (table === 'markups') {
    const { removed_shape_ids: _removedShapeIds, ...columns } = fields;
    return { ...record, ...columns, shapes: mergeShapes(record, fields) };
  }
  const result = { ...record, ...fields };
  if (table === 'measurements' && 'points' in fields) {
    const { kind, points } = geometrySchema.parse(result);
    return { ...result, value_m: computeMeasurementValue(kind, points) };
  }
  return result;
}

/** A replaced shape keeps its index, so the drawing order is stable. */
function mergeShapes(record: Fields, fields: Fields): Shape[] {
  const update = markupUpdateSchema.parse(fields);
  const currentShapes = markupUpdateSchema.parse(record).shapes;
  const shapesById = new Map([...currentShapes, ...update.shapes].map((shape) => [shape.id, shape]));
  for (const id of update.removed_shape_ids) shapesById.delete(id);
  if (shapesById.size > MAX_SHAPE_COUNT) {
    throw new AppError('invalid_input', `shape count ${shapesById.size} exceeds MAX_SHAPE_COUNT ${MAX_SHAPE_COUNT}`);
  }
  return [...shapesById.values()];
}
