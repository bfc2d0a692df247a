export type PickResult =
  | { status: 'cancelled' }
  | { status: 'tooLarge'; fileName: string }
  | { status: 'picked'; fileName: string; text: string };

export interface DocumentPicker {
  /** Lets the user choose a file and reads it as UTF-8, unless it exceeds `maxByteCount`. */
  pickTextFile(maxByteCount: number): Promise<PickResult>;
}
