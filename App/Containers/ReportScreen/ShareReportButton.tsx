import type { ReactElement } from 'react';

import { Button } from '../../Components/Button';
import { FieldMessage } from '../../Components/Form/FieldMessage';
import { createFileName } from '../../Models/fileName';
import { renderReport } from '../../Models/Report/renderReport';
import { findInvalidReportField, REPORT_TEXT_FIELDS } from '../../Models/Report/ReportForm';
import { useServices } from '../../Services/ServicesContext';
import { selectHasSession } from '../../Stores/Connection/selectors';
import { useAppSelector, useAppStore } from '../../Stores/hooks';
import { selectReportForm } from '../../Stores/Report/selectors';
import { selectReportData } from '../../Stores/Report/selectReportData';
import { reportShared } from '../../Stores/Report/slice';
import { toastRequested } from '../../Stores/Toast/slice';
import { refreshConfig } from '../Records/refreshConfig';
import { useExclusiveTask } from '../Shared/useExclusiveTask';

export function ShareReportButton(): ReactElement {
  const store = useAppStore();
  const { session, pdfWriter } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const invalidField = useAppSelector(state => findInvalidReportField(selectReportForm(state)));

  async function shareReport(): Promise<void> {
    const isConfigStale = !(await refreshConfig(session));
    const state = store.getState();
    if (!selectHasSession(state)) {
      return;
    }
    const report = selectReportData(state, { createdAt: session.getTime(), isConfigStale });
    const { displayName, createdAt, form } = report;
    try {
      await pdfWriter.sharePdf({
        fileName: createFileName({ displayName, kind: 'report', ts: createdAt, extension: 'pdf' }),
        html: renderReport(report),
      });
      store.dispatch(reportShared(form));
    } catch {
      store.dispatch(
        toastRequested({
          tone: 'critical',
          title: 'Could not create the report',
          message: 'Your entries are kept. Check that the phone has free storage, then try again.',
        }),
      );
    }
  }

  return (
    <>
      {invalidField && (
        <FieldMessage
          error={`Shorten ${REPORT_TEXT_FIELDS[invalidField].label} to share the report`}
        />
      )}
      <Button
        label="Share PDF"
        icon="export-variant"
        disabled={invalidField !== undefined}
        isBusy={isRunning}
        onPress={() => runTask(shareReport)}
      />
    </>
  );
}
