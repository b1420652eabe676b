import initSqlJs from 'sql.js';

let sqlJsPromise = null;

// expo-sqlite binds undefined as NULL and booleans as 0 or 1.
function coerceParameter(value) {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

/**
 * Returns real SQLite (sql.js) behind the part of expo-sqlite's async interface that the app uses.
 * Foreign keys start off, as on a device. Parameters are positional.
 *
 * `fileBytes`, a result of exportFile, is the initial content. `logsParameters: false` keeps
 * `statementLog` from retaining the bound values of a large import.
 *
 * Test controls:
 * - `statementLog`: `{ sql, parameters, rowCount }` for every statement run so far
 * - `beforeStatement`: set it to `async (sql) => {}` to delay a statement, or throw to fail it
 * - `exportFile()`: the bytes of the database file
 */
export async function openSqliteConnection({ fileBytes, logsParameters = true } = {}) {
  sqlJsPromise ??= initSqlJs();
  const { Database } = await sqlJsPromise;
  const sqlite = new Database(fileBytes);

  async function runStatement(sql, parameters, execute) {
    await connection.beforeStatement?.(sql);
    const rows = execute();
    connection.statementLog.push({
      sql,
      parameters: logsParameters ? parameters : null,
      rowCount: rows.length,
    });
    return rows;
  }

  function runQuery(sql, parameters = [], maxRowCount = Infinity) {
    return runStatement(sql, parameters, () => {
      const statement = sqlite.prepare(sql);
      try {
        statement.bind(parameters.map(coerceParameter));
        const columnNames = statement.getColumnNames();
        const rows = [];
        while (rows.length < maxRowCount && statement.step()) {
          const row = {};
          statement.get().forEach((value, index) => {
            row[columnNames[index]] = value;
          });
          rows.push(row);
        }
        return rows;
      } finally {
        statement.free();
      }
    });
  }

  const connection = {
    statementLog: [],
    beforeStatement: null,
    exportFile: () => sqlite.export(),

    async execAsync(sql) {
      await runStatement(sql, [], () => {
        sqlite.exec(sql);
        return [];
      });
    },
    async runAsync(sql, parameters) {
      await runQuery(sql, parameters);
      return { changes: sqlite.getRowsModified() };
    },
    getAllAsync: (sql, parameters) => runQuery(sql, parameters),
    async getFirstAsync(sql, parameters) {
      const [row] = await runQuery(sql, parameters, 1);
      return row ?? null;
    },
    // sql.js does not expose sqlite3_get_autocommit; BEGIN fails exactly when a transaction is open.
    async isInTransactionAsync() {
      try {
        sqlite.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
    closeAsync: async () => sqlite.close(),
  };
  return connection;
}
