import type { AlertLog } from '../AlertLog';
import type { DeviceInfo } from '../DeviceInfo';
import type { LiveFrame } from '../LiveFrame';
import type { ChangeLogEntry } from '../Records/ChangeLogEntry';
import type { ConfigHistory } from '../Records/compareWithAsFound';
import type { TemperatureUnit } from '../temperature';
import type { ReportForm } from './ReportForm';

/** Everything that a commissioning report states. Times are session time. */
export interface ReportData {
  createdAt: number;
  connectedAt: number;
  form: ReportForm;
  displayName: string;
  info: DeviceInfo;
  isDemo: boolean;
  tempUnit: TemperatureUnit;
  /** Null if the monitor has sent no frame. */
  frame: LiveFrame | null;
  isFrameStale: boolean;
  configs: ConfigHistory;
  /** True if `configs.current` could not be read again for this report. */
  isConfigStale: boolean;
  changeLog: ChangeLogEntry[];
  alertLog: AlertLog;
}
