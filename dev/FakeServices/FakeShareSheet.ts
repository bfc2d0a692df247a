/** Records shared files. The base of the stand-ins that end in the system share sheet. */
export class FakeShareSheet<SharedFile extends { fileName: string }> {
  readonly sharedFiles: SharedFile[] = [];
  /** Time for which the sheet stays open. */
  openDurationMs = 0;
  failsWrites = false;
  onShare: ((file: SharedFile) => void) | null = null;

  protected async shareFile(file: SharedFile): Promise<void> {
    if (this.failsWrites) {
      throw new Error(`Simulated failure to write file "${file.fileName}".`);
    }
    this.sharedFiles.push(file);
    this.onShare?.(file);
    if (this.openDurationMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.openDurationMs));
    }
  }
}
