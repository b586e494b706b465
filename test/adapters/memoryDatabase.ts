import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/platform/adapters';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Real SQLite in memory. It outlives an app instance, as the file on a phone does. */
export class MemoryDatabase implements SqlDatabase {
  statementCount = 0;
  /** Time spent inside SQLite, which on a phone is not JavaScript time. */
  engineTimeMs = 0;
  /** Called before each statement. Throwing from it fails the statement. */
  beforeStatement: (sql: string) => void = () => undefined;

  private constructor(readonly engine: Database) {}

  static async create(fileBytes?: Uint8Array): Promise<MemoryDatabase> {
    sqlJs ??= initSqlJs();
    return new MemoryDatabase(new (await sqlJs).Database(fileBytes));
  }

  execAsync(sql: string): Promise<void> {
    return this.execute(sql, [], () => void this.engine.exec(sql));
  }

  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown> {
    return this.execute(sql, parameters, () => this.engine.run(sql, parameters));
  }

  getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]> {
    return this.execute(sql, parameters, () => {
      const statement = this.engine.prepare(sql, parameters);
      const rows = [];
      try {
        while (statement.step()) rows.push(statement.getAsObject());
      } finally {
        statement.free();
      }
      return rows;
    });
  }

  /** Fails every statement after the next `statementCount`, as if the process had ended there. */
  killAfterStatements(statementCount: number): { isTriggered: boolean } {
    const kill = { isTriggered: false };
    const lastStatement = this.statementCount + statementCount;
    this.beforeStatement = () => {
      kill.isTriggered ||= this.statementCount >= lastStatement;
      if (kill.isTriggered)
        throw new Error(`Simulated process kill: statementCount=${statementCount}`);
    };
    return kill;
  }

  /** Drops what was not committed, as the next open of the file after a kill does. */
  recoverFromKill(): void {
    this.beforeStatement = () => undefined;
    // SAVEPOINT is valid inside and outside a transaction, so ROLLBACK always has one to end.
    this.engine.exec('SAVEPOINT recovery; ROLLBACK');
  }

  /** Exporting reopens the connection, which resets the pragmas. */
  exportFile(): Uint8Array {
    const fileBytes = this.engine.export();
    this.engine.exec('PRAGMA foreign_keys = ON');
    return fileBytes;
  }

  private execute<Result>(sql: string, parameters: SqlValue[], run: () => Result): Promise<Result> {
    return new Promise((resolve) => {
      // sql.js stores these correctly, but expo-sqlite loses them.
      if (parameters.some((value) => typeof value === 'number' && Math.abs(value) >= 2 ** 63)) {
        throw new Error(`A parameter exceeds the 64-bit integer range: sql=${sql}`);
      }
      this.beforeStatement(sql);
      this.statementCount += 1;
      const startMs = performance.now();
      const result = run();
      this.engineTimeMs += performance.now() - startMs;
      resolve(result);
    });
  }
}
