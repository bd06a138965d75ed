import type { ChosenFile, FileExchange } from '../../src/frontend/services/types/files';

const readable = (file: File): ChosenFile => ({
  size: file.size,
  readAt: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  release: () => undefined,
});

/** A download in place of the share sheet, and the browser's own file dialog. */
export function createBrowserFiles(): FileExchange {
  let href = '';
  return {
    async share({ name, mimeType }, fill) {
      const pieces: Blob[] = [];
      await fill((bytes) => pieces.push(new Blob([bytes.slice()])));
      URL.revokeObjectURL(href);
      href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    choose: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = input.oncancel = () => resolve(input.files?.[0] ? readable(input.files[0]) : null);
        input.click();
      }),
    clearCopies: async () => URL.revokeObjectURL(href),
  };
}
