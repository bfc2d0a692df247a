export interface HtmlDocument {
  /** Sanitized name, including the `.pdf` extension. */
  fileName: string;
  html: string;
}

export interface PdfWriter {
  /** Prints `htmlDocument` to a PDF and opens the share sheet. A dismissed sheet resolves. */
  sharePdf(htmlDocument: HtmlDocument): Promise<void>;
}
