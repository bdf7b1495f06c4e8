export interface PickedFile {
  name: string;
  sizeInBytes: number;
  /** The original file's modification time in Unix milliseconds, or null if it is unknown. */
  modifiedAtMs: number | null;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that the picker made. Never throws. */
  release(): void;
}

export interface FilePicker {
  /** Resolves to null on cancel. Rejects if the picker is open or cannot copy the file. */
  pickFile(): Promise<PickedFile | null>;
}
