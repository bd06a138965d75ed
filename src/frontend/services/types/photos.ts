/** A shrunk JPEG with no metadata. It is in memory only, until its bytes are written. */
export interface PickedPhoto {
  bytes: Uint8Array;
  /** What an `Image` shows it from. */
  uri: string;
}

/** Progress photos, kept on the device under names that pass `isPhotoName`. */
export interface PhotoStore {
  /** Denial stops picking alone. Stored photos stay readable. */
  isDenied(): Promise<boolean>;
  /** Asks for permission where it is needed. Rejects when the chosen file is no readable picture. */
  pick(): Promise<PickedPhoto | 'cancelled' | 'denied'>;
  /** What an `Image` shows it from, or `null` when the file is missing. It changes, so never store it. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  /** `null` when the file is missing. */
  readBytes(name: string): Promise<Uint8Array | null>;
  /** Replaces a photo with the same name. */
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  remove(name: string): Promise<void>;
}
