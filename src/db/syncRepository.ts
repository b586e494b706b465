import { z } from 'zod';

import { recordIdSchema } from '../domain/records';
import type { FleetChanges } from '../domain/sync/fleetChanges';
import { aliasSchema, type FleetRecords } from '../domain/sync/fleetRecords';
import type { SqlReader, Transaction } from './database';
import { readMiners, readTombstones, writeMiners, writeTombstones } from './minerRepository';
import { readRuleRecords, writeRuleRecords } from './ruleRepository';
import { defineStoredValue } from './storedValueRepository';

const storedAliases = defineStoredValue('minerAliases', z.array(aliasSchema));

/** Ids whose credentials are still to be deleted. The secure store has no transactions. */
export const storedObsoleteIds = defineStoredValue('obsoleteMinerIds', z.array(recordIdSchema));

export async function readFleetRecords(reader: SqlReader): Promise<FleetRecords> {
  return {
    miners: await readMiners(reader),
    tombstones: await readTombstones(reader),
    aliases: (await storedAliases.readValue(reader)) ?? [],
    rules: await readRuleRecords(reader),
  };
}

export async function writeFleetChanges(
  transaction: Transaction,
  { records, renames, duplicates, obsoleteIds }: FleetChanges,
  aliases: FleetRecords['aliases'],
): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM miners WHERE id IN (SELECT value ->> 'id' FROM json_each(?))`,
    [JSON.stringify(duplicates)],
  );
  // Foreign keys carry each miner's status, history and alert state over to its new id.
  await transaction.runStatement(
    `UPDATE miners SET id = alias.value ->> 'targetId'
     FROM json_each(?) AS alias WHERE miners.id = alias.value ->> 'id'`,
    [JSON.stringify(renames)],
  );
  // A row whose id is an alias of a deleted miner has no tombstone of its own.
  const obsoleteParameters = [JSON.stringify(obsoleteIds)];
  await transaction.runStatement(
    'DELETE FROM miners WHERE id IN (SELECT value FROM json_each(?))',
    obsoleteParameters,
  );
  await transaction.runStatement(
    `DELETE FROM rule_records WHERE kind = 'override' AND key IN (SELECT value FROM json_each(?))`,
    obsoleteParameters,
  );
  await writeTombstones(transaction, records.tombstones);
  await writeMiners(transaction, records.miners);
  await writeRuleRecords(transaction, records.rules);
  await storedAliases.writeValue(transaction, aliases);
}
