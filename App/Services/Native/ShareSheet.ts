import { writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import type { FileSharer, TextFile } from '../FileSharer';
import type { HtmlDocument, PdfWriter } from '../PdfWriter';
import { createExportDirectory } from './createExportDirectory';
import { writePdfFile } from './writePdfFile';

// On iOS, react-native-html-to-pdf never settles if its web view fails to load.
const WRITE_TIMEOUT_MS = 30_000;

// On Android, react-native-share does not settle for every result. The sheet is modal, so the user
// cannot start another share while it remains open after this timeout.
const SHEET_TIMEOUT_MS = 10_000;

interface ExportFile {
  fileName: string;
  mimeType: string;
  writeContent(filePath: string): Promise<void>;
}

/** Shares one file at a time. A repeated call joins the pending one; another file is rejected. */
export class ShareSheet implements FileSharer, PdfWriter {
  private pendingShare: { fileName: string; promise: Promise<void> } | null = null;

  shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
    return this.shareUnlessPending({
      fileName,
      mimeType,
      writeContent: filePath => writeFile(filePath, text, 'utf8'),
    });
  }

  sharePdf({ fileName, html }: HtmlDocument): Promise<void> {
    return this.shareUnlessPending({
      fileName,
      mimeType: 'application/pdf',
      writeContent: filePath => writePdfFile(filePath, html),
    });
  }

  private async shareUnlessPending(file: ExportFile): Promise<void> {
    if (this.pendingShare && this.pendingShare.fileName !== file.fileName) {
      throw new Error(`Cannot share ${file.fileName} while sharing ${this.pendingShare.fileName}.`);
    }
    this.pendingShare ??= {
      fileName: file.fileName,
      promise: shareFile(file).finally(() => {
        this.pendingShare = null;
      }),
    };
    return this.pendingShare.promise;
  }
}

async function shareFile({ fileName, mimeType, writeContent }: ExportFile): Promise<void> {
  const filePath = `${await createExportDirectory()}/${fileName}`;
  if ((await waitForPromise(writeContent(filePath), WRITE_TIMEOUT_MS)) === 'timedOut') {
    throw new Error(`Writing ${filePath} timed out after ${WRITE_TIMEOUT_MS} ms.`);
  }

  const url = `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
  // The result is ignored: Android can report a completed share as cancelled.
  await waitForPromise(Share.open({ url, type: mimeType, failOnCancel: false }), SHEET_TIMEOUT_MS);
}

/** Rejects if `promise` rejects within `timeoutMs`. */
function waitForPromise(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<'resolved' | 'timedOut'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timedOut'), timeoutMs);
    promise.then(() => resolve('resolved'), reject).finally(() => clearTimeout(timer));
  });
}
