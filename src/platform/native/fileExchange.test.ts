import { shareAsync } from 'expo-sharing';

import { fileExchange } from './fileExchange';

const mockPickFile = jest.fn();
const mockWrittenTexts = new Map<string, string>();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(
    jest.fn((directory, name) => {
      const uri = `${directory}/${name}`;
      return { uri, create() {}, write: (text: string) => mockWrittenTexts.set(uri, text) };
    }),
    { pickFileAsync: () => mockPickFile() },
  ),
}));

describe('fileExchange', () => {
  it('shares the text as a file in the cache directory', async () => {
    await fileExchange.shareFile({ name: 'alerts.csv', mimeType: 'text/csv', text: 'a,b' });

    expect(mockWrittenTexts.get('file:///cache/alerts.csv')).toBe('a,b');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/alerts.csv', { mimeType: 'text/csv' });
  });

  it('reports the size of a picked file without reading it', async () => {
    const text = jest.fn();
    mockPickFile.mockResolvedValue({ canceled: false, result: { size: 5_000_000, text } });

    expect((await fileExchange.pickFile())?.sizeBytes).toBe(5_000_000);
    expect(text).not.toHaveBeenCalled();
  });

  it('returns null when the user cancels the picker', async () => {
    mockPickFile.mockResolvedValue({ canceled: true, result: null });

    expect(await fileExchange.pickFile()).toBeNull();
  });
});
