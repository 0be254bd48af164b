import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../src/db/database.js';

export type RowBatch = ReturnType<typeof createRowBatch>;

/** Collects rows for one statement per table. All rows of a table must set the same columns. */
export function createRowBatch() {
  const rowsByTable = new Map<PgTable, object[]>();
  return {
    add<Table extends PgTable>(table: Table, row: Table['$inferInsert']): void {
      const rows = rowsByTable.get(table) ?? [];
      rows.push(row);
      rowsByTable.set(table, rows);
    },
    /** Inserts the tables in the order of their first `add`. */
    async insert(database: Queryable): Promise<void> {
      for (const [table, rows] of rowsByTable) {
        const keys = Object.keys(rows[0] ?? {});
        const columnNames = new Map(keys.map((key) => [key, toSnakeCase(key)]));
        const records = rows.map((row) =>
          Object.fromEntries(
            Object.entries(row).map(([key, value]) => [columnNames.get(key) ?? key, value]),
          ),
        );
        const columns = sql.raw([...columnNames.values()].join());
        await database.execute(sql`
          insert into ${table} (${columns}) select ${columns}
          from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`);
      }
    },
  };
}
