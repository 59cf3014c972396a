import type { FileTransfer } from '@/lib/services/file-transfer';

export interface FakeFileTransfer extends FileTransfer {
  /** The shared files that are still cached. */
  sharedFiles: { fileName: string; text: string }[];
  /** The content of the file that the user picks next; null cancels the picker. */
  pickedText: string | null;
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    sharedFiles: [],
    pickedText: null,
    async shareJsonFile(fileName, text) {
      fileTransfer.sharedFiles.push({ fileName, text });
    },
    async deleteCachedFiles() {
      fileTransfer.sharedFiles = [];
    },
    async pickFile() {
      const text = fileTransfer.pickedText;
      if (text === null) return null;
      return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
    },
  };
  return fileTransfer;
}
