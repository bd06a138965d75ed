export interface FileLabel {
  name: string;
  mimeType: 'application/json' | 'application/zip';
}

export type AppendBytes = (bytes: Uint8Array) => void;

/** Read a piece at a time, because a backup with photos can be larger than memory. */
export interface ChosenFile {
  size: number;
  /** Gives fewer bytes where the file ends. */
  readAt(offset: number, length: number): Promise<Uint8Array>;
  /** Removes the app's working copy. The person's own file stays. */
  release(): void;
}

/** Files that leave the app, or come into it, by the person's own hand. */
export interface FileExchange {
  /** Lets `fill` write a file, then offers it. Phones do not tell whether it was kept. */
  share(label: FileLabel, fill: (append: AppendBytes) => Promise<void>): Promise<void>;
  /** `null` when the person chose nothing. */
  choose(): Promise<ChosenFile | null>;
  /** Removes the working copies of everything shared or chosen. */
  clearCopies(): Promise<void>;
}
