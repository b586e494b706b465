import { z } from 'zod';

import { MemoryDatabase } from '../../test/adapters/memoryDatabase';
import type { Database } from './database';
import { NewerDatabaseError, openDatabase } from './openDatabase';

const FIRST_MIGRATION = 'CREATE TABLE items (value REAL) STRICT';
const SECOND_MIGRATION = 'UPDATE items SET value = value * 2; CREATE TABLE notes (text TEXT)';

async function readValues(database: Database) {
  const rows = await database.readRows(z.object({ value: z.number() }), 'SELECT value FROM items');
  return rows.map(({ value }) => value);
}

async function createStoredFile(value: number) {
  const connection = await MemoryDatabase.create();
  const database = await openDatabase(connection, [FIRST_MIGRATION]);
  await database.runTransaction((transaction) =>
    transaction.runStatement('INSERT INTO items VALUES (?)', [value]),
  );
  return { connection, database };
}

it('stores a whole number above 2^63', async () => {
  const { database } = await createStoredFile(7e20);

  expect(await readValues(database)).toEqual([7e20]);
});

it('keeps a failing transaction apart from one that overlaps it', async () => {
  const { database } = await createStoredFile(1);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement('INSERT INTO items VALUES (2)');
      throw new Error('The transaction failed');
    }),
    database.runTransaction((transaction) =>
      transaction.runStatement('INSERT INTO items VALUES (3)'),
    ),
  ]);

  expect(await readValues(database)).toEqual([1, 3]);
});

it('does not run afterCommit callbacks after a rollback', async () => {
  const { database } = await createStoredFile(1);
  const callback = jest.fn();

  const result = database.runTransaction(async (transaction) => {
    transaction.afterCommit(callback);
    await transaction.runStatement('INSERT INTO missing VALUES (2)');
  });

  await expect(result).rejects.toThrow();
  expect(callback).not.toHaveBeenCalled();
});

it('applies each migration once', async () => {
  const { connection } = await createStoredFile(21);

  await openDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);
  const database = await openDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await readValues(database)).toEqual([42]);
});

it('leaves the data as it was when a migration fails half-way', async () => {
  const { connection } = await createStoredFile(21);

  const opening = openDatabase(connection, [
    FIRST_MIGRATION,
    `${SECOND_MIGRATION}; SELECT missing`,
  ]);

  await expect(opening).rejects.toThrow();
  expect(await readValues(await openDatabase(connection, [FIRST_MIGRATION]))).toEqual([21]);
});

it('refuses a database of a newer version', async () => {
  const { connection } = await createStoredFile(21);

  await expect(openDatabase(connection, [])).rejects.toThrow(NewerDatabaseError);
});
