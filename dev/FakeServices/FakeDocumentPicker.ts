import { Buffer } from 'buffer';

import type { DocumentPicker, PickResult } from '../../App/Services/DocumentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the user chooses. While it is null, the user cancels. */
  chosenFile: { fileName: string; text: string } | null = null;
  failsReads = false;

  async pickTextFile(maxByteCount: number): Promise<PickResult> {
    if (!this.chosenFile) {
      return { status: 'cancelled' };
    }
    const { fileName, text } = this.chosenFile;
    if (this.failsReads) {
      throw new Error(`Simulated failure to read file "${fileName}".`);
    }
    return Buffer.byteLength(text) > maxByteCount
      ? { status: 'tooLarge', fileName }
      : { status: 'picked', fileName, text };
  }
}
