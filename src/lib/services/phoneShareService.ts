import { File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareService } from './AppServices';

/** Android copies a message several times, as UTF-16, into a transaction that fails above about 500 KB. */
const MAX_MESSAGE_LENGTH = 50_000;

async function shareFile(fileName: string, content: string, options: SharingOptions): Promise<void> {
  const file = new File(Paths.cache, fileName.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, options);
}

export const phoneShareService: ShareService = {
  async shareText(text) {
    if (text.length <= MAX_MESSAGE_LENGTH) await Share.share({ message: text });
    else await shareFile('trunkline.txt', text, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },
  shareCsvFile: (fileName, content) =>
    shareFile(fileName, content, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
};
