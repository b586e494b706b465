import { Directory, File } from 'expo-file-system';

import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { directorySyncStore } from './directorySyncStore';

const LOCATION = 'content://provider/tree/1';

/** A storage provider with opaque URIs that does not truncate on write. */
const mockProvider = {
  isAvailable: true,
  isDroppingWrites: false,
  documents: new Map<string, { displayName: string; bytes: Buffer }>(),
  addDocument(displayName: string, text: string) {
    const uri = `${LOCATION}/document/${this.documents.size}`;
    this.documents.set(uri, { displayName, bytes: Buffer.from(text) });
    return uri;
  },
};

jest.mock('./homeNetworkModule', () => ({
  homeNetworkModule: {
    readDisplayName: async (uri: string) => mockProvider.documents.get(uri)?.displayName,
  },
}));
jest.mock('expo-file-system', () => {
  class MockFile {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    get document() {
      const document = mockProvider.documents.get(this.uri);
      if (!document) throw new Error(`No document at uri=${this.uri}`);
      return document;
    }
    get size() {
      return this.document.bytes.length;
    }
    async text() {
      return this.document.bytes.toString();
    }
    open() {
      return { readBytes: (length: number) => this.document.bytes.subarray(0, length), close() {} };
    }
    write(text: string) {
      if (mockProvider.isDroppingWrites) return;
      const bytes = Buffer.from(text);
      this.document.bytes = Buffer.concat([bytes, this.document.bytes.subarray(bytes.length)]);
    }
  }
  class MockDirectory {
    static pickDirectoryAsync = jest.fn();
    exists = mockProvider.isAvailable;
    list = () => [...mockProvider.documents.keys()].map((uri) => new MockFile(uri));
    createFile = (name: string) => new MockFile(mockProvider.addDocument(name, ''));
  }
  return { File: MockFile, Directory: MockDirectory, FileMode: { ReadOnly: 'r' } };
});

const writeDocument = (text: string) =>
  directorySyncStore.writeDocument(LOCATION, { installationId: 'phone', text });
const readDocuments = () => directorySyncStore.readDocuments(LOCATION);

beforeEach(() => {
  Object.assign(mockProvider, { isAvailable: true, isDroppingWrites: false, documents: new Map() });
});

describe('directorySyncStore', () => {
  it('overwrites its own document and leaves the others', async () => {
    mockProvider.addDocument('hashhearth-sync-tablet.json', '{"b":1}');
    await writeDocument('{"a":1}');
    await writeDocument('{"a":2}');

    expect(await readDocuments()).toEqual([
      { installationId: 'tablet', text: '{"b":1}' },
      { installationId: 'phone', text: '{"a":2}' },
    ]);
  });

  it('leaves no tail of a longer multi-byte document', async () => {
    await writeDocument('{"name":"Küchen-Miner ⛏⛏⛏"}');
    await writeDocument('{"name":"ü"}');

    expect(await readDocuments()).toEqual([{ installationId: 'phone', text: '{"name":"ü"}' }]);
  });

  it('ignores other files and conflict copies', async () => {
    mockProvider.addDocument('notes.json', '{}');
    mockProvider.addDocument('hashhearth-sync-tablet (1).json', '{}');

    expect(await readDocuments()).toEqual([]);
  });

  it('reads only MAX_IMPORT_BYTES + 1 bytes of an oversized document', async () => {
    mockProvider.addDocument('hashhearth-sync-tablet.json', 'x'.repeat(3 * MAX_IMPORT_BYTES));
    const readText = jest.spyOn(File.prototype, 'text');

    expect((await readDocuments())[0]?.text.length).toBe(MAX_IMPORT_BYTES + 1);
    expect(readText).not.toHaveBeenCalled();
  });

  it('rejects when the provider drops the write', async () => {
    mockProvider.isDroppingWrites = true;

    await expect(writeDocument('{}')).rejects.toThrow('differs after writing');
  });

  it('rejects instead of returning no documents when the directory is unavailable', async () => {
    mockProvider.isAvailable = false;

    await expect(readDocuments()).rejects.toThrow('unavailable');
  });

  it('returns null when the user cancels the picker', async () => {
    const cancellation = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(cancellation);

    expect(await directorySyncStore.chooseLocation()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No activity'));

    await expect(directorySyncStore.chooseLocation()).rejects.toThrow('No activity');
  });
});
