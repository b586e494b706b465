import { listChangedFields } from '../domain/changeValidation';
import type { SettingsChange, SettingsField } from '../domain/minerSettings';
import type { WriteResult, WriteResults } from './driver';
import { assignResult, attemptWrite, NOT_SENT } from './writeResults';

type FieldWriters = {
  [Field in SettingsField]?: (value: Required<SettingsChange>[Field]) => Promise<WriteResult>;
};

/**
 * For firmware that takes one request per field. A field without a writer is not sent. The pool is
 * first, since only it can need a credential, and the frequency follows the mode that it overrides.
 */
export async function writeEachField(
  change: SettingsChange,
  writers: FieldWriters,
): Promise<WriteResults> {
  const results: WriteResults = {};
  for (const field of listChangedFields(change)) {
    // TypeScript cannot correlate the two lookups by `field`.
    const writeValue = writers[field] as ((value: unknown) => Promise<WriteResult>) | undefined;
    results[field] = writeValue ? await attemptWrite(() => writeValue(change[field])) : NOT_SENT;
  }
  return results;
}

interface CombinedWrite {
  canWriteField(field: SettingsField): boolean;
  /** Sends one request with every field of `change`. */
  sendChange(change: SettingsChange): Promise<WriteResult>;
  /** The results, after an accepted request, of the fields that do not take effect at once. */
  deferredResults?: WriteResults;
}

/** For firmware that takes all fields in one request. A field that it cannot store is not sent. */
export async function writeFieldsTogether(
  change: SettingsChange,
  { canWriteField, sendChange, deferredResults = {} }: CombinedWrite,
): Promise<WriteResults> {
  const changedFields = listChangedFields(change);
  const sentFields = changedFields.filter(canWriteField);
  const results = assignResult(changedFields, NOT_SENT);
  if (sentFields.length === 0) return results;

  const sentChange = Object.fromEntries(sentFields.map((field) => [field, change[field]]));
  const result = await attemptWrite(() => sendChange(sentChange));
  for (const field of sentFields) {
    results[field] = result.outcome === 'accepted' ? (deferredResults[field] ?? result) : result;
  }
  return results;
}
