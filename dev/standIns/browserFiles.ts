import type { FileExchange } from '../../src/platform/adapters';

/** A download in place of the share sheet, and a file input in place of the document picker. */
export const browserFiles: FileExchange = {
  shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
