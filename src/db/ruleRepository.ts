import { ruleRecordSchema, type RuleRecord } from '../domain/records';
import type { SqlReader, Transaction } from './database';
import { readJsonRows } from './jsonRows';

export function readRuleRecords(reader: SqlReader): Promise<RuleRecord[]> {
  return readJsonRows(reader, ruleRecordSchema, 'SELECT json FROM rule_records');
}

/** Validates first, so that no stored record can fail to load. */
export async function writeRuleRecords(
  transaction: Transaction,
  records: RuleRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await transaction.runStatement(
    `INSERT OR REPLACE INTO rule_records (kind, key, json)
     SELECT value ->> 'kind', value ->> 'key', value FROM json_each(?)`,
    [JSON.stringify(records.map((record) => ruleRecordSchema.parse(record)))],
  );
}
