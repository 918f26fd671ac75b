import { escapeIdentifier, Pool } from 'pg';

type AnyRow = Record<string, unknown>;

/** Plain SQL. Column names are camelCase in arguments and in returned rows. */
export interface SqlClient {
  runQuery<Row = AnyRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  insertRow<Row = AnyRow>(table: string, row: object): Promise<Row>;
  /** Rejects when no row has `id`. */
  updateRow<Row = AnyRow>(
    table: string,
    id: string,
    changes: object,
  ): Promise<Row>;
  close(): Promise<void>;
}

function convertKeysToCamelCase(row: AnyRow): AnyRow {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

function splitRow(row: object): {
  columns: string;
  placeholders: string;
  values: unknown[];
} {
  const entries = Object.entries(row as AnyRow).filter(
    ([, value]) => value !== undefined,
  );
  return {
    columns: entries
      .map(([key]) => key.replace(/[A-Z]/g, '_$&').toLowerCase())
      .map(escapeIdentifier)
      .join(', '),
    placeholders: entries.map((_, index) => `$${index + 1}`).join(', '),
    values: entries.map(([, value]) => value),
  };
}

export function createSqlClient(databaseUrl: string): SqlClient {
  const pool = new Pool({ connectionString: databaseUrl, max: 2 });
  // The pool replaces an idle connection that PostgreSQL has closed.
  pool.on('error', () => {});

  async function runQuery<Row>(
    sql: string,
    values?: unknown[],
  ): Promise<Row[]> {
    const { rows } = await pool.query<AnyRow>(sql, values);
    return rows.map(convertKeysToCamelCase) as Row[];
  }

  return {
    runQuery,
    async insertRow<Row>(table: string, row: object) {
      const { columns, placeholders, values } = splitRow(row);
      const [inserted] = await runQuery<Row>(
        `INSERT INTO ${escapeIdentifier(table)} (${columns})
         VALUES (${placeholders}) RETURNING *`,
        values,
      );
      return inserted!;
    },
    async updateRow<Row>(table: string, id: string, changes: object) {
      const { columns, placeholders, values } = splitRow(changes);
      const [updated] = await runQuery<Row>(
        `UPDATE ${escapeIdentifier(table)} SET (${columns}) = ROW(${placeholders})
         WHERE id = $${values.length + 1} RETURNING *`,
        [...values, id],
      );
      if (!updated) {
        throw new Error(`table="${table}" has no row with id="${id}"`);
      }
      return updated;
    },
    close: () => pool.end(),
  };
}
