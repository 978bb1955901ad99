import type { Database as SqlJsConnection } from 'sql.js';
import type {
  Database,
  SqlBatchStatement,
  SqlExecutor,
  SqlValue,
} from '../../mobile/src/native/services';

function executeStatement<Row>(connection: SqlJsConnection, sql: string, params: SqlValue[]) {
  const statement = connection.prepare(sql);
  try {
    statement.bind(params);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function executeBatchStatement(connection: SqlJsConnection, { sql, paramRows }: SqlBatchStatement) {
  if (paramRows.length === 0) {
    return;
  }
  const statement = connection.prepare(sql);
  try {
    paramRows.forEach((params) => statement.run(params));
  } finally {
    statement.free();
  }
}

/**
 * Implements the phone's database semantics on sql.js: one serial queue, rollback on error.
 * `afterCommit` runs inside the queue with the statements of each successful operation.
 */
export function createSqlJsDatabase(
  connection: SqlJsConnection,
  afterCommit?: (statements: SqlBatchStatement[]) => Promise<void>,
): Database {
  let queueTail: Promise<unknown> = Promise.resolve();
  let executedStatements: SqlBatchStatement[] = [];

  function enqueueOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const pendingResult = queueTail.then(async () => {
      try {
        const result = await operation();
        await afterCommit?.(executedStatements);
        return result;
      } finally {
        executedStatements = [];
      }
    });
    queueTail = pendingResult.catch(() => undefined);
    return pendingResult;
  }

  const transaction: SqlExecutor = {
    async execute<Row>(sql: string, params: SqlValue[] = []) {
      const rows = executeStatement<Row>(connection, sql, params);
      executedStatements.push({ sql, paramRows: [params] });
      return rows;
    },
  };

  function runTransaction<Result>(work: (executor: SqlExecutor) => Promise<Result>) {
    return enqueueOperation(async () => {
      connection.run('BEGIN');
      try {
        const result = await work(transaction);
        connection.run('COMMIT');
        return result;
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    });
  }

  return {
    execute: (sql, params) => enqueueOperation(() => transaction.execute(sql, params)),
    runTransaction,
    executeBatch: (statements) =>
      runTransaction(async () => {
        statements.forEach((statement) => executeBatchStatement(connection, statement));
        executedStatements = statements;
      }),
  };
}
