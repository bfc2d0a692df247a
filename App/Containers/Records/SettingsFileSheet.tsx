import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import moment from 'moment';
import type { ReactElement } from 'react';

import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { Sheet, type SheetProps } from '../../Components/Sheet';
import { listLoadOptions, separateModbusAddress } from '../../Models/Records/LoadOption';
import { shortenText } from '../../Models/Records/settingProblems';
import type { SettingsFile } from '../../Models/Records/SettingsFile';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { selectUnconfirmedSave } from '../../Stores/Saves/selectors';
import { FileErrorNotice } from './FileErrorNotice';
import { LoadSettingsSheet } from './LoadSettingsSheet';
import type { PickedSettingsFile } from './pickSettingsFile';

interface SettingsFileSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  picked: PickedSettingsFile;
}

function describeOrigin({ monitor, savedAt }: SettingsFile): string {
  const name = monitor
    ? shortenText(uniq([monitor.name, monitor.serial]).join(' · '))
    : 'an unknown monitor';
  return savedAt
    ? `From ${name}\nSaved ${moment(savedAt).format('D MMM YYYY, HH:mm')}`
    : `From ${name}`;
}

/** The preview of a settings file, or the reason why there is nothing to load. */
export function SettingsFileSheet({ picked, ...sheetProps }: SettingsFileSheetProps): ReactElement {
  const navigation = useNavigation();
  const current = useAppSelector(selectDeviceConfig);
  const unit = useAppSelector(selectTempUnit);
  const unconfirmedSave = useAppSelector(selectUnconfirmedSave);
  const okButton = <Button label="OK" onPress={sheetProps.onClose} />;

  if ('error' in picked) {
    return (
      <Sheet
        {...sheetProps}
        title="Nothing was loaded"
        subtitle={picked.fileName}
        footer={okButton}
      >
        <FileErrorNotice error={picked.error} />
      </Sheet>
    );
  }

  const { file } = picked;
  const options = separateModbusAddress(listLoadOptions(current, file.settings, unit));
  if (options.length === 0 && !unconfirmedSave) {
    return (
      <Sheet
        {...sheetProps}
        title="Nothing to load"
        subtitle={describeOrigin(file)}
        footer={okButton}
      >
        <Notice
          tone="success"
          title="No differences"
          message="Every setting in the file equals the value last read from the monitor."
        />
      </Sheet>
    );
  }
  return (
    <LoadSettingsSheet
      {...sheetProps}
      title="Load these settings?"
      subtitle={describeOrigin(file)}
      source={file.settings}
      options={options}
      onLoaded={() => navigation.navigate('Monitor', { screen: 'Configuration' })}
    />
  );
}
