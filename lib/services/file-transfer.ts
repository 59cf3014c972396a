export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileTransfer {
  /** Opens the share sheet with a JSON file. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own copies of the files that were shared or picked. */
  deleteCachedFiles(): Promise<void>;
}
