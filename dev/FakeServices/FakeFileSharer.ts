import type { FileSharer, TextFile } from '../../App/Services/FileSharer';
import { FakeShareSheet } from './FakeShareSheet';

export class FakeFileSharer extends FakeShareSheet<TextFile> implements FileSharer {
  shareTextFile(file: TextFile): Promise<void> {
    return this.shareFile(file);
  }
}
