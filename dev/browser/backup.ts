import { readAbout } from '../../src/frontend/services/device/about';
import type { BackupServices, ChosenFile, FileExchange } from '../../src/frontend/services/types/backup';
import { address } from './address';

const readable = (file: File): ChosenFile => ({
  size: file.size,
  readAt: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  release: () => undefined,
});

/** A download in place of the share sheet, and the browser's own file dialog. */
function createBrowserFiles(): FileExchange {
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

/** In place of a system page: reloads without that entry in `?deny=`. */
async function allow(permission: string): Promise<void> {
  const query = new URLSearchParams(location.search);
  query.set('deny', address.denied.filter((denied) => denied !== permission).join());
  query.delete('reset');
  location.search = query.toString();
}

export function createBrowserBackupServices(): BackupServices {
  const { version, contact } = readAbout();
  return {
    files: createBrowserFiles(),
    systemPages: {
      openNotifications: () => allow('notifications'),
      openExactAlarms: address.denied.includes('alarms') ? () => allow('alarms') : undefined,
    },
    about: { version, contact: contact ?? 'support@hardwon.example' },
  };
}
