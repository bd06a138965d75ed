/** Limits count code points after trimming, so an emoji is one character in the app and on the server. */
export const textLength = (text: string): number => [...text.trim()].length;
