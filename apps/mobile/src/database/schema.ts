import { appSchema, type ColumnSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Fields } from '@site-inspection/domain/field-merge';
import { z } from 'zod';
import { LOCAL_RECORD_SCHEMAS, LOCAL_TABLES, type LocalRecord, type LocalTable } from './tables';

/** A change to any record schema needs the next version and a step in MIGRATIONS. A test pins the columns. */
export const SCHEMA_VERSION = 1;

export const MIGRATIONS = schemaMigrations({ migrations: [] });

const INDEXED_COLUMNS = ['project_id', 'issue_id', 'photo_id'];
const COLUMN_TYPES: Partial<Record<string, ColumnSchema['type']>> = {
  string: 'string',
  enum: 'string',
  number: 'number',
  boolean: 'boolean',
};

interface Column {
  schema: ColumnSchema;
  /** Arrays and objects are stored as JSON text. */
  isJson: boolean;
}

const COLUMNS_BY_TABLE = new Map(LOCAL_TABLES.map((table) => [table, deriveColumns(table)]));

/** Filling a copy that already has every key is faster than adding the keys one by one. */
const EMPTY_RECORDS_BY_TABLE = new Map(
  [...COLUMNS_BY_TABLE].map(([table, columns]) => [
    table,
    Object.fromEntries(columns.map(({ schema }) => [schema.name, null])),
  ]),
);

export const SCHEMA = appSchema({
  version: SCHEMA_VERSION,
  tables: [...COLUMNS_BY_TABLE].map(([name, columns]) =>
    tableSchema({ name, columns: columns.map((column) => column.schema) }),
  ),
});

/** WatermelonDB itself drops unknown fields and fills in missing ones. */
export function encodeRecord(table: LocalTable, record: Fields): Fields {
  let row = record;
  for (const { schema, isJson } of COLUMNS_BY_TABLE.get(table) ?? []) {
    if (isJson) row = { ...row, [schema.name]: JSON.stringify(record[schema.name]) };
  }
  return row;
}

/** Rows were validated before they were stored, so the result is not parsed again. */
export function decodeRecord<Table extends LocalTable>(table: Table, row: Fields): LocalRecord<Table> {
  const record: Fields = { ...EMPTY_RECORDS_BY_TABLE.get(table), id: row.id };
  for (const { schema, isJson } of COLUMNS_BY_TABLE.get(table) ?? []) {
    const value = row[schema.name];
    if (isJson) record[schema.name] = JSON.parse(String(value));
    // SQLite returns a boolean as 0 or 1.
    else record[schema.name] = schema.type === 'boolean' ? Boolean(value) : (value ?? null);
  }
  return record as LocalRecord<Table>;
}

function deriveColumns(table: LocalTable): Column[] {
  const { id: _id, ...fields } = LOCAL_RECORD_SCHEMAS[table].shape;
  return Object.entries<z.ZodType>(fields).map(([name, field]) => {
    const type = COLUMN_TYPES[unwrapField(field).type];
    return {
      schema: {
        name,
        type: type ?? 'string',
        isOptional: field.safeParse(null).success,
        isIndexed: INDEXED_COLUMNS.includes(name),
      },
      isJson: type === undefined,
    };
  });
}

function unwrapField(field: z.ZodType): z.ZodType {
  const innerField = field instanceof z.ZodDefault || field instanceof z.ZodNullable ? field.unwrap() : null;
  return innerField instanceof z.ZodType ? unwrapField(innerField) : field;
}
