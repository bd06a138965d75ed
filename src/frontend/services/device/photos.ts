import type { PhotoServices } from '../types/photos';

export const createPhotoServices = (): PhotoServices => ({});
