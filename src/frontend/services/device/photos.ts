import { Directory, File, Paths } from 'expo-file-system';
import {
  PermissionStatus,
  getMediaLibraryPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { isPhotoName } from '../../domain/body/photoName';
import type { PhotoStore } from '../types/photos';
import { choosePicture, shrinkToJpeg } from './photoPicking';

// Android's picker hands over the one chosen picture, and has no permission to give or deny.
const HAS_PERMISSION = Platform.OS === 'ios';

// iOS moves the documents folder when the app is updated, so only names are ever stored.
const photoFolder = (): Directory => new Directory(Paths.document, 'photos');

function fileNamed(name: string): File {
  if (!isPhotoName(name)) throw new Error(`"${name}" is not the name of a photo.`);
  return new File(photoFolder(), name);
}

function storedFile(name: string): File | undefined {
  const file = fileNamed(name);
  return file.exists ? file : undefined;
}

function clearFromCache(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export const devicePhotos: PhotoStore = {
  isDenied: async () =>
    HAS_PERMISSION && (await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED,
  async pick() {
    if (HAS_PERMISSION && !(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
    const original = await choosePicture();
    if (original === undefined) return 'cancelled';
    // The picker's copy still holds the location.
    const { fileUri, dataUri } = await shrinkToJpeg(original).finally(() => clearFromCache(original));
    const bytes = await new File(fileUri).bytes();
    clearFromCache(fileUri);
    return { bytes, uri: dataUri };
  },
  uriOf: async (name) => storedFile(name)?.uri ?? null,
  async list() {
    const folder = photoFolder();
    const files = folder.exists ? folder.list() : [];
    return files.map(({ name }) => name).filter(isPhotoName);
  },
  readBytes: async (name) => storedFile(name)?.bytes() ?? null,
  async writeBytes(name, bytes) {
    photoFolder().create({ idempotent: true, intermediates: true });
    fileNamed(name).write(bytes);
  },
  remove: async (name) => storedFile(name)?.delete(),
};
