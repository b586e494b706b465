import { listChangedFields } from '../../domain/changeValidation';
import type { SettingsChange, SettingsField } from '../../domain/minerSettings';
import type { WriteResult, WriteResults } from '../driver';
import { attemptWrite } from '../writeResults';

/** The result of a value that was not sent, because the firmware cannot carry it. */
export const NOT_SENT: WriteResult = { outcome: 'rejected', deviceMessage: null };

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
