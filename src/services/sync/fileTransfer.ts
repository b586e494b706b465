import { MAX_IMPORT_BYTES, MAX_MINER_COUNT } from '../../constants/limits';
import { listFleetChanges, type ChangeSummary } from '../../domain/sync/fleetChanges';
import { parseDocument, serializeDocument } from '../../domain/sync/fleetDocument';
import type { DocumentProblem } from '../../domain/sync/fleetDocument';
import type { FleetRecords } from '../../domain/sync/fleetRecords';
import { mergeFleet } from '../../domain/sync/mergeFleet';
import { listDeletedMiners, restoreDeletedMiners } from '../../domain/sync/restoreMiners';
import { MinerLimitError } from '../minerService';
import type { ServiceContext } from '../serviceContext';
import type { FleetMerger } from './fleetMerger';

export type ImportProblem = DocumentProblem | { reason: 'miner_limit' };

/** What importing a file would change. Nothing has been stored yet. */
export interface ImportPreview {
  file: FleetRecords;
  summary: ChangeSummary;
  /** Miners in the file that have been deleted since it was written. */
  restorableCount: number;
}

export function createFileTransfer({ platform }: ServiceContext, merger: FleetMerger) {
  const { files, clock, random } = platform;
  const createId = () => random.createUuid();

  return {
    async exportFleet(): Promise<void> {
      const { records } = mergeFleet(await merger.readRecords(), [], createId);
      const date = new Date(clock.getTimeMs()).toISOString().slice(0, 10);
      await files.shareFile({
        name: `hashhearth-fleet-${date}.json`,
        mimeType: 'application/json',
        text: serializeDocument(records),
      });
    },

    /** Lets the user pick a file. Null means cancelled. */
    async previewImport(): Promise<ImportPreview | { problem: ImportProblem } | null> {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return null;
      if (pickedFile.sizeBytes > MAX_IMPORT_BYTES) return { problem: { reason: 'oversized' } };
      const document = parseDocument(await pickedFile.readText());
      if ('problem' in document) return document;

      const file = document.records;
      const local = await merger.readRecords();
      const { records, skippedMinerCount } = mergeFleet(local, [file], createId);
      if (skippedMinerCount > 0) return { problem: { reason: 'miner_limit' } };
      return {
        file,
        summary: listFleetChanges(local, records).summary,
        restorableCount: listDeletedMiners(file, records).length,
      };
    },

    /** Throws `MinerLimitError`, and changes nothing, when the miners do not all fit. */
    async importFleet(
      file: FleetRecords,
      { shouldRestoreDeleted }: { shouldRestoreDeleted: boolean },
    ): Promise<ChangeSummary> {
      const { summary } = await merger.applyMerge((local) => {
        let result = mergeFleet(local, [file], createId);
        if (shouldRestoreDeleted) {
          const options = { now: clock.getTimeMs(), createId };
          const restored = restoreDeletedMiners(file, result.records, options);
          result = mergeFleet(local, [restored], createId);
        }
        if (result.skippedMinerCount === 0) return result;
        throw new MinerLimitError(
          `Import exceeds limit=${MAX_MINER_COUNT} by skippedMinerCount=${result.skippedMinerCount}`,
        );
      });
      return summary;
    },
  };
}
