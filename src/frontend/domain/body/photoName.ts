export const photoNameFor = (id: string): string => `${id}.jpg`;

/** A bare file name, so that one read from a backup cannot point outside the photo folder. */
export const isPhotoName = (name: string): boolean => /^[\w-]{1,40}\.jpg$/.test(name);
