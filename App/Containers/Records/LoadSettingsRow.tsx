import { useState, type ReactElement } from 'react';

import { useServices } from '../../Services/ServicesContext';
import { useExclusiveTask } from '../Shared/useExclusiveTask';
import { pickSettingsFile, type PickedSettingsFile } from './pickSettingsFile';
import { refreshConfig } from './refreshConfig';
import { SettingsFileSheet } from './SettingsFileSheet';
import { TaskRow } from './TaskRow';

export function LoadSettingsRow(): ReactElement {
  const { session, documentPicker } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [picked, setPicked] = useState<PickedSettingsFile | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function previewFile(): Promise<void> {
    const pickedFile = await pickSettingsFile(documentPicker);
    if (!pickedFile) {
      return;
    }
    if ('file' in pickedFile) {
      // After a failed read the preview uses the values last read. Each save reads again.
      await refreshConfig(session);
    }
    setPicked(pickedFile);
    setIsSheetVisible(true);
  }

  return (
    <>
      <TaskRow
        icon="folder-open-outline"
        title="Load settings from a file"
        isRunning={isRunning}
        onPress={() => runTask(previewFile)}
      />
      {picked && (
        <SettingsFileSheet
          picked={picked}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
