import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer } from '@/lib/services/file-transfer';

/** A download stands in for the share sheet. */
export const browserFileTransfer: FileTransfer = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },

  // A browser keeps no copy of a downloaded or picked file.
  async deleteCachedFiles() {},
};
