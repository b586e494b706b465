import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../adapters';

export const fileExchange: FileExchange = {
  async shareFile({ name, mimeType, text }) {
    // The file stays in the cache, because an Android receiver reads it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // Providers disagree on the MIME type of a .json file, so a filter would hide valid files.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};
