import { z } from 'zod';

import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { compareText, fleetRecordsSchema, getRuleId, type FleetRecords } from './fleetRecords';

const FORMAT_NAME = 'hashhearth-fleet';
/** Raise it for any record that an older app would refuse or misread. */
const FORMAT_VERSION = 1;

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const newerVersionSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });
const documentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  ...fleetRecordsSchema.shape,
});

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

  if (!formatSchema.safeParse(content).success) return { problem: { reason: 'other_format' } };
  if (newerVersionSchema.safeParse(content).success) return { problem: { reason: 'newer_format' } };

  const document = documentSchema.safeParse(content);
  if (!document.success) {
    const path = z.core.toDotPath(document.error.issues[0]?.path ?? []);
    return { problem: { reason: 'invalid_record', path } };
  }
  const { miners, tombstones, aliases, rules } = document.data;
  return { records: { miners, tombstones, aliases, rules } };
}
