import type { z } from 'zod';

import type { SqlDatabase, SqlValue } from '../platform/adapters';
import { logError } from '../utils/runDetached';
import { createSerialQueue } from '../utils/serialQueue';

export interface SqlReader {
  readRows<Row>(schema: z.ZodType<Row>, sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Inside a transaction use only this object: a call on the `Database` would wait for itself. */
export interface Transaction extends SqlReader {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
  /** Runs `callback` after the commit and before any other access; never after a rollback. */
  afterCommit(callback: () => void): void;
}

export interface Database extends SqlReader {
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** On Android, expo-sqlite binds whole numbers as 64-bit integers, which loses values such as 7e20. */
function prepareParameters(parameters: SqlValue[] = []): SqlValue[] {
  return parameters.map((value) =>
    typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER ? String(value) : value,
  );
}

/**
 * Serializes all access to the one connection. expo-sqlite runs calls concurrently, and would take
 * any query issued meanwhile into an open transaction.
 */
export function createDatabase(connection: SqlDatabase): Database {
  const enqueue = createSerialQueue();

  const readRows: SqlReader['readRows'] = async (schema, sql, parameters) => {
    const rows = await connection.getAllAsync(sql, prepareParameters(parameters));
    return rows.map((row) => schema.parse(row));
  };

  async function runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>) {
    const commitCallbacks: (() => void)[] = [];
    let result: Result;
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      result = await work({
        readRows,
        runStatement: async (sql, parameters) => {
          await connection.runAsync(sql, prepareParameters(parameters));
        },
        runScript: (sql) => connection.execAsync(sql),
        afterCommit: (callback) => commitCallbacks.push(callback),
      });
      await connection.execAsync('COMMIT');
    } catch (error) {
      // SQLite rolls back by itself when the disk is full, and ROLLBACK then fails.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
    for (const callback of commitCallbacks) {
      try {
        callback();
      } catch (error) {
        logError(error);
      }
    }
    return result;
  }

  return {
    readRows: (schema, sql, parameters) => enqueue(() => readRows(schema, sql, parameters)),
    runTransaction: (work) => enqueue(() => runTransaction(work)),
  };
}
