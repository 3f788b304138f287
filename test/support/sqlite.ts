import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/storage/sql';

const sqlJs = initSqlJs();

function selectRows<Row>(database: Database, source: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(source, parameters);
  const rows: Row[] = [];
  try {
    while (statement.step()) rows.push(statement.getAsObject() as Row);
  } finally {
    statement.free();
  }
  return rows;
}

/** Real SQLite files in memory. A file keeps its content when it is closed and opened again. */
export class SqliteFiles {
  private readonly databases = new Map<string, Database>();

  open = async (fileName: string): Promise<SqlConnection> => {
    const database = this.databases.get(fileName) ?? new (await sqlJs).Database();
    this.databases.set(fileName, database);
    return {
      execAsync: async (source) => void database.exec(source),
      runAsync: async (source, parameters) => database.run(source, parameters),
      getAllAsync: async (source, parameters) => selectRows(database, source, parameters),
      closeAsync: async () => undefined,
    };
  };

  delete = async (fileName: string): Promise<void> => void this.databases.delete(fileName);
}
