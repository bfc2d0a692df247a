import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../Components/ConfirmationSheet';
import { Notice } from '../../Components/Notice';
import { SECTION_TITLES } from '../../Models/DeviceConfig';
import { createFileName } from '../../Models/fileName';
import { findSettingProblems } from '../../Models/Records/settingProblems';
import { serializeSettingsFile } from '../../Models/Records/SettingsFile';
import { useServices } from '../../Services/ServicesContext';
import { selectConfigHistory } from '../../Stores/ChangeLog/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import {
  selectDeviceInfo,
  selectDisplayName,
  selectHasSession,
} from '../../Stores/Connection/selectors';
import { useAppSelector, useAppStore } from '../../Stores/hooks';
import { toastRequested } from '../../Stores/Toast/slice';
import { useExclusiveTask } from '../Shared/useExclusiveTask';
import { ProblemList } from './ProblemList';
import { refreshConfig } from './refreshConfig';
import { TaskRow } from './TaskRow';

/** Shares the monitor's settings as a file. It asks first if they are not current or not valid. */
export function SaveSettingsRow(): ReactElement {
  const store = useAppStore();
  const { session, fileSharer } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const { current, unconfirmedSave } = useAppSelector(selectConfigHistory);
  const [sheet, setSheet] = useState({ isVisible: false, isConfigStale: false });
  const problems = findSettingProblems(current);

  async function shareFile(): Promise<void> {
    const state = store.getState();
    const displayName = selectDisplayName(state);
    const ts = session.getTime();
    try {
      await fileSharer.shareTextFile({
        fileName: createFileName({ displayName, kind: 'settings', ts, extension: 'json' }),
        mimeType: 'application/json',
        text: serializeSettingsFile({
          displayName,
          info: selectDeviceInfo(state),
          config: selectDeviceConfig(state),
          ts,
        }),
      });
    } catch {
      store.dispatch(
        toastRequested({
          tone: 'critical',
          title: 'Could not save the settings file',
          message: 'Check that the phone has free storage, then try again.',
        }),
      );
    }
  }

  async function saveSettings(): Promise<void> {
    const isConfigStale = !(await refreshConfig(session));
    const state = store.getState();
    if (!selectHasSession(state)) {
      return;
    }
    if (isConfigStale || findSettingProblems(selectDeviceConfig(state)).length > 0) {
      setSheet({ isVisible: true, isConfigStale });
    } else {
      await shareFile();
    }
  }

  const unconfirmedNote = unconfirmedSave
    ? ` The last save of ${SECTION_TITLES[unconfirmedSave.section]} is unconfirmed and is not included.`
    : '';
  return (
    <>
      <TaskRow
        icon="content-save-outline"
        title="Save settings to a file"
        isRunning={isRunning}
        onPress={() => runTask(saveSettings)}
      />
      <ConfirmationSheet
        isVisible={sheet.isVisible}
        title="Save these settings?"
        confirmLabel="Save file"
        onClose={() => setSheet({ ...sheet, isVisible: false })}
        onConfirm={() => runTask(shareFile)}
      >
        {sheet.isConfigStale && (
          <Notice
            tone="warning"
            title="The monitor could not be read"
            message={`The file will have the settings that were last read.${unconfirmedNote}`}
          />
        )}
        {problems.length > 0 && (
          <>
            <Notice
              tone="warning"
              title="The monitor has invalid settings"
              message="The file will record them, but it will not load until they are corrected."
            />
            <ProblemList problems={problems} />
          </>
        )}
      </ConfirmationSheet>
    </>
  );
}
