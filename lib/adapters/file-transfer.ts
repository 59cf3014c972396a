import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '@/lib/services/file-transfer';

const SHARED_DIRECTORY_NAME = 'shared-files';
/** Where expo-document-picker copies each picked file, on both platforms. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker';

export const deviceFileTransfer: FileTransfer = {
  async shareJsonFile(fileName, text) {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // No type filter: mail and cloud apps often label JSON as text or as binary data.
    const result = await getDocumentAsync();
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteCachedFiles() {
    for (const name of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
