import type { ShareService } from '../../src/lib/services/AppServices';

export class FakeShareService implements ShareService {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { fileName: string; content: string }[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareCsvFile(fileName: string, content: string): Promise<void> {
    this.sharedFiles.push({ fileName, content });
  }
}
