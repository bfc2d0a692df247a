/** `unconfirmed`: the link ended or timed out after the command was sent. */
export type PeakResetResult = 'confirmed' | 'unconfirmed' | 'rejected' | 'notSent';

/** Peaks are listed by channel. `newPeaksC` is null unless `result` is `confirmed`. */
export interface PeakResetRecord {
  result: Exclude<PeakResetResult, 'notSent'>;
  oldPeaksC: (number | null)[];
  newPeaksC: (number | null)[] | null;
  /** Session time. */
  ts: number;
}
