import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './AppServices';

/** Mail and cloud providers on Android report a CSV file under any of these types. */
const MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

export const phoneFilePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    // expo-file-system is only guaranteed to read the picked file from its copy in the cache.
    const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };

    const cachedFile = new File(asset.uri);
    try {
      // `asset.size` is absent for some Android providers.
      if (cachedFile.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', fileName: asset.name, text: await cachedFile.text() };
    } finally {
      // The copy can hold a password column.
      cachedFile.delete();
    }
  },
};
