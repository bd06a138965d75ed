import type { PhotoServices } from '../../src/frontend/services/types/photos';

export const createBrowserPhotoServices = (): PhotoServices => ({});
