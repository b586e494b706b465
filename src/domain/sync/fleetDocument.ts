import { z } from 'zod';

import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { compareText, fleetRecordsSchema, getRuleId, type FleetRecords } from './fleetRecords';

const FORMAT_NAME = 'hashhearth-fleet';
/** Raise it for any record that an older app would refuse or misread. */
const FORMAT_VERSION = 1;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });

export type DocumentProblem =
  | { reason: 'empty' | 'oversized' | 'not_json' | 'other_format' | 'newer_format' }
  /** `path` locates the first invalid value, such as `miners[2].host`. */
  | { reason: 'invalid_record'; path: string };

export type ParsedDocument = { records: FleetRecords } | { problem: DocumentProblem };

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => compareText(getKey(first), getKey(second)));
}

/** Equal records give equal text, so that an installation can tell when it has nothing to write. */
export function serializeDocument(records: FleetRecords): string {
  const getId = ({ id }: { id: string }) => id;
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    miners: sortByKey(records.miners, getId),
    tombstones: sortByKey(records.tombstones, getId),
    aliases: sortByKey(records.aliases, getId),
    rules: sortByKey(records.rules, getRuleId),
  });
}

/** Reads a sync document or an exported file. One invalid record refuses the whole document. */
export function parseDocument(text: string): ParsedDocument {
  if (text.length > MAX_IMPORT_BYTES || countBytes(text) > MAX_IMPORT_BYTES) {
    return { problem: { reason: 'oversized' } };
  }
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') return { problem: { reason: 'empty' } };

  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    return { problem: { reason: 'not_json' } };
  }

  const header = headerSchema.safeParse(content);
  if (!header.success) return { problem: { reason: 'other_format' } };
  if (header.data.formatVersion > FORMAT_VERSION) return { problem: { reason: 'newer_format' } };

  const records = fleetRecordsSchema.safeParse(content);
  if (records.success) return { records: records.data };
  const path = z.core.toDotPath(records.error.issues[0]?.path ?? []);
  return { problem: { reason: 'invalid_record', path } };
}
