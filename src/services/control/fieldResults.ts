import type { WriteResult, WriteResults } from '../../api/driver';
import { listChangedFields } from '../../domain/changeValidation';
import type { FieldResult, FieldResults } from '../../domain/controlResult';
import type { MinerSettings, SettingsChange, SettingsField } from '../../domain/minerSettings';
import { hasChangedValue, isMiningOn } from '../../domain/settingsComparison';
import type { DeviceSnapshot } from './deviceAccess';

/** A write that has been sent, with the driver's answer for each field. */
interface SentWrite {
  change: SettingsChange;
  previousSettings: MinerSettings;
  writeResults: WriteResults;
}

function resolveFieldResult(
  field: SettingsField,
  { change, previousSettings, writeResults }: SentWrite,
  snapshot: DeviceSnapshot | null,
): FieldResult {
  const written: WriteResult = writeResults[field] ?? { outcome: 'unanswered' };
  if (written.outcome === 'rejected') return written;
  if (written.outcome === 'needs_restart' && !written.isReadable) {
    return { outcome: 'needs_restart' };
  }
  if (!snapshot) return { outcome: 'unconfirmed', cause: 'no_reply' };

  const { settings } = snapshot.state;
  const isAnswered = written.outcome !== 'unanswered';
  const unreadable: FieldResult = {
    outcome: 'unconfirmed',
    cause: isAnswered ? 'not_readable' : 'no_reply',
  };
  // An Avalon does not report its fan setting.
  if (field === 'fan' && settings.fan === null) return unreadable;
  if (!hasChangedValue(settings, change, field)) {
    return { outcome: 'unconfirmed', cause: 'value_differs' };
  }
  if (written.outcome === 'needs_restart') return { outcome: 'needs_restart' };

  if (field === 'pool' && change.pool) {
    const isPasswordOnly =
      change.pool.password !== null && hasChangedValue(previousSettings, change, field);
    if (isPasswordOnly) return unreadable;
    // Only the missing reply would have said whether a stored pool needs a restart.
    if (!isAnswered && !isMiningOn(snapshot.reading, change.pool)) return unreadable;
  }
  return { outcome: 'applied' };
}

/** `snapshot` is the read-back, or null when there is none. */
export function resolveFieldResults(
  write: SentWrite,
  snapshot: DeviceSnapshot | null,
): FieldResults {
  const fields = listChangedFields(write.change);
  return Object.fromEntries(
    fields.map((field) => [field, resolveFieldResult(field, write, snapshot)]),
  );
}

/** Whether a further read-back could change none of `results`. */
export function areResultsFinal(results: FieldResults): boolean {
  return Object.values(results).every(
    (result) => result.outcome !== 'unconfirmed' || result.cause === 'not_readable',
  );
}
