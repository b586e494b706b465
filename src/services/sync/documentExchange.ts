import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { countBytes, parseDocument, serializeDocument } from '../../domain/sync/fleetDocument';
import type { FleetRecords } from '../../domain/sync/fleetRecords';
import { mergeFleet } from '../../domain/sync/mergeFleet';
import type { SyncDocumentFile } from '../../platform/adapters';
import type { SyncProblem } from '../../store/syncStore';
import type { CoreServices } from '../createCoreServices';
import type { FleetMerger } from './fleetMerger';

/** iCloud's key-value store holds 1 MB for all installations together, and drops a write beyond. */
const ICLOUD_CAPACITY_BYTES = 1_000_000;

export interface ExchangeResult {
  /** Whether the sync store now holds all of this installation's records. */
  isPublished: boolean;
  /** Null when the sync store could not be read. */
  otherDeviceCount: number | null;
  problems: SyncProblem[];
}

/** Merges the other installations' documents, then writes this installation's own if it differs. */
export async function exchangeDocuments(
  { platform, installationId, settings }: CoreServices,
  merger: FleetMerger,
  location: string,
): Promise<ExchangeResult> {
  const { syncStore, random } = platform;
  const isOwnDocument = (document: SyncDocumentFile) => document.installationId === installationId;
  const isEnabled = () => settings.store.getState().syncEnabled;

  const documents = await syncStore.readDocuments(location).catch(() => null);
  if (!documents || !isEnabled()) {
    return { isPublished: false, otherDeviceCount: null, problems: [{ kind: 'unreachable' }] };
  }

  const otherDocuments = documents.filter((document) => !isOwnDocument(document));
  const problems: SyncProblem[] = [];
  const incoming: FleetRecords[] = [];
  // Installations that agree have the same text, which is then parsed once.
  for (const text of new Set(otherDocuments.map((document) => document.text))) {
    const parsed = parseDocument(text);
    if ('records' in parsed) incoming.push(parsed.records);
    else problems.push({ kind: 'unreadable_document', ...parsed });
  }
  const { records, skippedMinerCount } = await merger.applyMerge((local) =>
    mergeFleet(local, incoming, () => random.createUuid()),
  );
  if (skippedMinerCount > 0) problems.push({ kind: 'miner_limit', skippedMinerCount });

  const result = { isPublished: true, otherDeviceCount: otherDocuments.length, problems };
  const reportFailure = (kind: 'store_full' | 'unreachable') => ({
    ...result,
    isPublished: false,
    problems: [{ kind }, ...problems],
  });

  // Skipping an unchanged document is what ends the chain of change events between installations.
  const text = serializeDocument(records);
  if (text === documents.find(isOwnDocument)?.text || !isEnabled()) return result;

  const availableBytes =
    syncStore.provider === 'icloud'
      ? otherDocuments.reduce((free, other) => free - countBytes(other.text), ICLOUD_CAPACITY_BYTES)
      : MAX_IMPORT_BYTES;
  if (countBytes(text) > availableBytes) return reportFailure('store_full');
  return syncStore.writeDocument(location, { installationId, text }).then(
    () => result,
    () => reportFailure('unreachable'),
  );
}
