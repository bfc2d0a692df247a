import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../Components/Button';
import { ButtonRow } from '../../Components/ButtonRow';
import { TextField } from '../../Components/Form/TextField';
import { ListRow } from '../../Components/ListRow';
import { RowGroup } from '../../Components/RowGroup';
import { Sheet } from '../../Components/Sheet';
import { normalizeDisplayName, validateDisplayName } from '../../Models/displayName';
import type { KnownDevice } from '../../Models/KnownDevice';
import { useServices } from '../../Services/ServicesContext';
import { selectConnectionTarget } from '../../Stores/Connection/selectors';
import { useAppDispatch, useAppSelector } from '../../Stores/hooks';
import { deviceRenamed } from '../../Stores/KnownDevices/slice';
import { EndSessionWarning } from '../Shared/EndSessionWarning';

interface DeviceSheetProps {
  device: KnownDevice;
  onHidden: () => void;
}

/** The Rename and Forget sheet. It opens when mounted, and swaps its content to rename. */
export function DeviceSheet({ device, onHidden }: DeviceSheetProps): ReactElement {
  const { session } = useServices();
  const dispatch = useAppDispatch();
  const isTarget = useAppSelector(selectConnectionTarget)?.id === device.id;
  const [isVisible, setIsVisible] = useState(true);
  const [isRenaming, setIsRenaming] = useState(false);
  const [nameText, setNameText] = useState(device.displayName);
  const displayName = normalizeDisplayName(nameText);
  const nameError = validateDisplayName(displayName);
  const closeSheet = (): void => setIsVisible(false);

  function saveName(): void {
    if (!nameError) {
      dispatch(deviceRenamed({ id: device.id, displayName }));
      closeSheet();
    }
  }

  function forgetDevice(): void {
    session.forgetDevice(device.id);
    closeSheet();
  }

  const sheetProps = { isVisible, subtitle: `Serial ${device.serial}`, onHidden };
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={closeSheet} />;

  if (isRenaming) {
    return (
      <Sheet
        {...sheetProps}
        title="Rename monitor"
        // Only Cancel discards typed text.
        onClose={nameText === device.displayName ? closeSheet : Keyboard.dismiss}
        footer={
          <ButtonRow
            secondary={cancelButton}
            primary={<Button label="Save" disabled={nameError !== undefined} onPress={saveName} />}
          />
        }
      >
        <TextField
          label="Name"
          value={nameText}
          placeholder={device.advertisedName}
          hint={`Stored on this phone only. Leave it blank to use ${device.advertisedName}.`}
          error={nameError}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={setNameText}
          onSubmitEditing={saveName}
        />
      </Sheet>
    );
  }

  return (
    <Sheet {...sheetProps} title={device.displayName} onClose={closeSheet} footer={cancelButton}>
      {isTarget && <EndSessionWarning />}
      <RowGroup>
        <ListRow leading="pencil-outline" title="Rename" onPress={() => setIsRenaming(true)} />
        <ListRow
          leading="delete-outline"
          title="Forget"
          titleColor="critical"
          subtitle={isTarget ? 'Also disconnects this monitor' : undefined}
          trailing={null}
          onPress={forgetDevice}
        />
      </RowGroup>
    </Sheet>
  );
}
