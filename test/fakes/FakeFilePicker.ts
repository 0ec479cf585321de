import type { FilePicker, PickedFile } from '../../src/lib/services/AppServices';

export class FakeFilePicker implements FilePicker {
  /** The content of the file that the user picks; null cancels the picker. */
  text: string | null = null;

  async pickTextFile(maxByteCount: number): Promise<PickedFile> {
    if (this.text === null) return { status: 'cancelled' };
    if (Buffer.byteLength(this.text) > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', fileName: 'switches.csv', text: this.text };
  }
}
