import type { SettingsChange, SettingsField } from '../../domain/minerSettings';
import type { WriteResult, WriteResults } from '../driver';
import { attemptWrite } from '../writeResults';

/** The result of a value that was not sent, because the firmware cannot carry it. */
export const NOT_SENT: WriteResult = { outcome: 'rejected', deviceMessage: null };

/** The pool is first because only it can need a credential; tuning follows the mode that it overrides. */
const WRITE_ORDER: SettingsField[] = ['pool', 'workMode', 'freqMHz', 'voltageMv', 'fan'];

type FieldWriters = {
  [Field in SettingsField]?: (value: Required<SettingsChange>[Field]) => Promise<WriteResult>;
};

export function listChangedFields(change: SettingsChange): SettingsField[] {
  return WRITE_ORDER.filter((field) => change[field] !== undefined);
}

/** For firmware that takes one request per field. A field without a writer is not sent. */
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
