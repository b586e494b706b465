import { Directory, File, FileMode } from 'expo-file-system';

import { MAX_IMPORT_BYTES } from '../../constants/limits';
import type { SyncStore } from '../adapters';
import { homeNetworkModule } from './homeNetworkModule';

const FILE_NAME_PATTERN = /hashhearth-sync-([\w-]+)\.json$/;

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

async function listDocumentFiles(directory: Directory) {
  // A deleted directory or a revoked grant would otherwise list as empty.
  if (!directory.exists) throw new Error(`Sync directory is unavailable: uri=${directory.uri}`);

  const documentFiles: { installationId: string; file: File }[] = [];
  for (const file of directory.list()) {
    if (!(file instanceof File)) continue;
    // `file.name` is the last segment of the URI, which cloud providers make an opaque identifier.
    const fileName = (await homeNetworkModule?.readDisplayName?.(file.uri)) ?? file.name;
    const installationId = FILE_NAME_PATTERN.exec(fileName)?.[1];
    if (installationId) documentFiles.push({ installationId, file });
  }
  return documentFiles;
}

/** An oversized file is read only far enough for the caller to reject it by its size. */
async function readDocumentText(file: File): Promise<string> {
  if (file.size <= MAX_IMPORT_BYTES) return (await file.text()).trimEnd();
  const handle = file.open(FileMode.ReadOnly);
  try {
    return new TextDecoder().decode(handle.readBytes(MAX_IMPORT_BYTES + 1));
  } finally {
    handle.close();
  }
}

/** Stores the documents in a directory of Android's Storage Access Framework. */
export const directorySyncStore: SyncStore = {
  provider: 'directory',

  async chooseLocation() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (isPickerCancellation(error)) return null;
      throw error;
    }
  },

  async readDocuments(location) {
    const documentFiles = await listDocumentFiles(new Directory(location));
    return Promise.all(
      documentFiles.map(async ({ installationId, file }) => ({
        installationId,
        text: await readDocumentText(file),
      })),
    );
  },

  async writeDocument(location, { installationId, text }) {
    const directory = new Directory(location);
    const documentFiles = await listDocumentFiles(directory);
    const file =
      documentFiles.find((documentFile) => documentFile.installationId === installationId)?.file ??
      directory.createFile(`hashhearth-sync-${installationId}.json`, 'application/json');

    // From Android 10, a provider may not truncate on write, so spaces overwrite the old tail.
    const paddingBytes = Math.max(0, file.size - new TextEncoder().encode(text).length);
    file.write(text + ' '.repeat(paddingBytes));
    if ((await readDocumentText(file)) !== text.trimEnd()) {
      throw new Error(`Sync document differs after writing: installationId=${installationId}`);
    }
  },

  // Content URIs cannot be watched.
  onRemoteChange: () => () => undefined,
};
