import type { SaveRecord } from '../Config/SaveRecord';
import type { PeakResetRecord } from './PeakResetRecord';

export type SaveEntry = SaveRecord & {
  kind: 'save';
  /** When a reconnect determined the result of a save that was unconfirmed at `ts`. */
  resolvedAt: number | null;
};

export type PeakResetEntry = PeakResetRecord & { kind: 'peakReset' };

export type ChangeLogEntry = SaveEntry | PeakResetEntry;
