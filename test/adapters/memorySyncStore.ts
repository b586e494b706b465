import type { SyncStore } from '../../src/platform/adapters';
import { createEmitter } from './emitter';

/** The cloud storage that several installations share. */
export class MemoryCloud {
  /** Document text by installation id. */
  readonly documents = new Map<string, string>();
  readonly changes = createEmitter();
}

export function createMemorySyncStore(cloud: MemoryCloud, isReachable: () => boolean): SyncStore {
  function accessCloud<Result>(operation: () => Result): Promise<Result> {
    if (!isReachable()) return Promise.reject(new Error('The sync store is unreachable'));
    return Promise.resolve(operation());
  }

  return {
    provider: 'icloud',
    chooseLocation: () => Promise.resolve('memory'),
    readDocuments: () =>
      accessCloud(() =>
        [...cloud.documents].map(([installationId, text]) => ({ installationId, text })),
      ),
    writeDocument: (_location, { installationId, text }) =>
      accessCloud(() => {
        cloud.documents.set(installationId, text);
        cloud.changes.emit();
      }),
    onRemoteChange: cloud.changes.subscribe,
  };
}
