import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '@/lib/services/file-transfer';

export const deviceFileTransfer: FileTransfer = {
  async shareJsonFile(fileName, text) {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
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
};
