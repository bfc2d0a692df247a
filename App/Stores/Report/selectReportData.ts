import type { ReportData } from '../../Models/Report/ReportData';
import { selectAlertLog } from '../Alerts/selectors';
import { selectTempUnit } from '../AppSettings/selectors';
import {
  selectChangeLog,
  selectConfigHistory,
  selectSessionStartTime,
} from '../ChangeLog/selectors';
import { selectDeviceInfo, selectDisplayName, selectIsDemo } from '../Connection/selectors';
import { selectIsStale, selectLatestFrame } from '../Live/selectors';
import type { RootState } from '../rootReducer';
import { selectReportForm } from './selectors';

/** Collects the report's contents. It reads no draft. */
export function selectReportData(
  state: RootState,
  { createdAt, isConfigStale }: Pick<ReportData, 'createdAt' | 'isConfigStale'>,
): ReportData {
  return {
    createdAt,
    connectedAt: selectSessionStartTime(state),
    form: selectReportForm(state),
    displayName: selectDisplayName(state),
    info: selectDeviceInfo(state),
    isDemo: selectIsDemo(state),
    tempUnit: selectTempUnit(state),
    frame: selectLatestFrame(state),
    isFrameStale: selectIsStale(state),
    configs: selectConfigHistory(state),
    isConfigStale,
    changeLog: selectChangeLog(state),
    alertLog: selectAlertLog(state),
  };
}
