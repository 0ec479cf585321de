import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../src/lib/services/AppServices';

/** expo-file-system has no browser implementation, so this reads the browser's own File object. */
export const browserFilePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', fileName: file.name, text: await file.text() };
  },
};
