export interface TextFile {
  /** Sanitized name, including the extension. */
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export interface FileSharer {
  /** Writes `file` as UTF-8 and opens the share sheet. A dismissed sheet resolves. */
  shareTextFile(file: TextFile): Promise<void>;
}
