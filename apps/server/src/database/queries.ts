import { AppError } from '@site-inspection/domain/errors';
import type { Knex } from 'knex';
import type { Rows, RowTable } from './rows';

/** Throws `not_found`. Does not authorize: the row may belong to any workspace. */
export async function getRow<Table extends RowTable>(database: Knex, table: Table, id: string): Promise<Rows[Table]> {
  const [row] = await selectRows(database, table, 'id', [id]);
  if (!row) throw new AppError('not_found', `${table} has no row ${id}`);
  return row;
}

/** Returns the rows, of any workspace, whose `column` has one of `values`. */
export async function selectRows<Table extends RowTable>(
  database: Knex,
  table: Table,
  column: string,
  values: string[],
): Promise<Rows[Table][]> {
  const result = await database.raw<{ rows: Rows[Table][] }>('SELECT * FROM ?? WHERE ?? = ANY(?)', [
    table,
    column,
    values,
  ]);
  return result.rows;
}
