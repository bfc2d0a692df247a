import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { HeaderButton } from '../../Components/HeaderButton';
import { createCsv } from '../../Models/Csv/createCsv';
import { createFileName } from '../../Models/fileName';
import { useServices } from '../../Services/ServicesContext';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { selectDisplayName, selectIsDemo } from '../../Stores/Connection/selectors';
import { selectGraphWindow } from '../../Stores/Graphs/selectors';
import { useAppSelector, useAppStore } from '../../Stores/hooks';
import { selectHasSampleHistory } from '../../Stores/Samples/selectors';
import { toastRequested } from '../../Stores/Toast/slice';
import { useExclusiveTask } from '../Shared/useExclusiveTask';

/** Below this window width the label would squeeze the header's title. */
const MIN_LABEL_WINDOW_WIDTH = 360;
const DEMO_RIBBON_WIDTH = 100;

/** The header action that shares the selected time window as a CSV file. */
function ExportButton(): ReactElement {
  const store = useAppStore();
  const { fileSharer, session } = useServices();
  const hasSampleHistory = useAppSelector(selectHasSampleHistory);
  const isDemo = useAppSelector(selectIsDemo);
  const { width, fontScale } = useWindowDimensions();
  const { runTask } = useExclusiveTask();

  async function exportCsv(): Promise<void> {
    const state = store.getState();
    const sampleWindow = selectGraphWindow(state);
    if (!sampleWindow) {
      return;
    }
    try {
      const displayName = selectDisplayName(state);
      await fileSharer.shareTextFile({
        fileName: createFileName({ displayName, ts: session.getTime(), extension: 'csv' }),
        mimeType: 'text/csv',
        text: createCsv(sampleWindow, selectDeviceConfig(state).names),
      });
    } catch {
      store.dispatch(
        toastRequested({
          tone: 'critical',
          title: 'Could not export the CSV file',
          message: 'Check that the phone has free storage, then try again.',
        }),
      );
    }
  }

  return (
    <HeaderButton
      icon="export-variant"
      label="Export CSV"
      isLabelVisible={
        width / fontScale >= MIN_LABEL_WINDOW_WIDTH + (isDemo ? DEMO_RIBBON_WIDTH : 0)
      }
      disabled={!hasSampleHistory}
      onPress={() => runTask(exportCsv)}
    />
  );
}

export function renderExportButton(): ReactElement {
  return <ExportButton />;
}
