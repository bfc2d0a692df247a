import type { HtmlDocument, PdfWriter } from '../../App/Services/PdfWriter';
import { FakeShareSheet } from './FakeShareSheet';

export class FakePdfWriter extends FakeShareSheet<HtmlDocument> implements PdfWriter {
  sharePdf(htmlDocument: HtmlDocument): Promise<void> {
    return this.shareFile(htmlDocument);
  }
}
