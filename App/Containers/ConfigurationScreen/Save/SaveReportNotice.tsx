import type { ReactElement } from 'react';

import { ChangeList } from '../../../Components/Form/ChangeList';
import { Notice } from '../../../Components/Notice';
import type { Tone } from '../../../Components/tones';
import { formatClockTime } from '../../../Helpers/timeText';
import { diffSection } from '../../../Models/Config/diffConfig';
import { SAVE_TITLES, type SaveReport } from '../../../Models/Config/SaveReport';
import type { TransportErrorCode } from '../../../Models/Connection';
import { selectTempUnit } from '../../../Stores/AppSettings/selectors';
import { useAppSelector } from '../../../Stores/hooks';
import { MismatchList } from './MismatchList';

const REPORT_TONES: Record<SaveReport['result'], Tone> = {
  verified: 'success',
  mismatch: 'critical',
  rejected: 'critical',
  unconfirmed: 'warning',
  notApplied: 'warning',
  conflict: 'warning',
};

function describeRejection(errorCode: TransportErrorCode): string {
  switch (errorCode) {
    case 'authenticationRequired':
      return 'The monitor accepts changes only from a paired phone. Save again and accept the pairing request.';
    case 'bondLost':
      return 'The monitor no longer recognizes this phone. Forget it in the phone’s Bluetooth settings, then reconnect.';
    default:
      return 'The monitor refused the new values and keeps its settings. Yours are still in the form.';
  }
}

function describeReport(report: SaveReport): string {
  switch (report.result) {
    case 'verified':
      return `Read back from the monitor at ${formatClockTime(report.ts)}.`;
    case 'mismatch':
      return 'The values read back differ from those you requested.';
    case 'rejected':
      return describeRejection(report.errorCode);
    case 'unconfirmed':
      return 'The link was lost during the save. Coilwatch checks the monitor after reconnecting, and sends nothing again.';
    case 'notApplied':
      return 'The link was lost during the save, and the monitor still has its previous values.';
    case 'conflict':
      return 'Someone else changed these while you were editing, so nothing was sent. Check your edits against the new values, then save again.';
  }
}

export function SaveReportNotice({ report }: { report: SaveReport }): ReactElement {
  const unit = useAppSelector(selectTempUnit);
  const { section } = report;
  return (
    <Notice
      tone={REPORT_TONES[report.result]}
      title={SAVE_TITLES[report.result]}
      message={describeReport(report)}
    >
      {report.result === 'mismatch' && (
        <MismatchList
          differences={diffSection(section, report.requestedValue, report.actualValue, unit)}
        />
      )}
      {report.result === 'conflict' && (
        <ChangeList changes={diffSection(section, report.oldValue, report.actualValue, unit)} />
      )}
    </Notice>
  );
}
