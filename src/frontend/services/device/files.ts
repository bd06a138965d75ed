import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ChosenFile, FileExchange } from '../types/files';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');
const pickerFolder = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

function removeIfThere(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

const SHEET_LEAVES_MS = 400;

/** iOS drops a sheet, its own or the app's, that opens or closes while another is still leaving. */
async function letSheetLeave(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((left) => setTimeout(left, SHEET_LEAVES_MS));
}

const readable = (file: File): ChosenFile => ({
  size: file.size,
  async readAt(offset, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  release: () => removeIfThere(file),
});

export const deviceFiles: FileExchange = {
  async share({ name, mimeType }, fill) {
    // The receiving app may read the file after the share sheet has closed, so it stays until the next one.
    removeIfThere(sharedFolder());
    const file = new File(sharedFolder(), name);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    } catch (error) {
      removeIfThere(file);
      throw error;
    }
    await letSheetLeave();
    await shareAsync(file.uri, { mimeType });
  },
  async choose() {
    // Any type: cloud drives and messengers often label a JSON file as plain bytes.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    await letSheetLeave();
    const [asset] = assets ?? [];
    return asset ? readable(new File(asset.uri)) : null;
  },
  clearCopies: async () => [sharedFolder(), pickerFolder()].forEach(removeIfThere),
};
