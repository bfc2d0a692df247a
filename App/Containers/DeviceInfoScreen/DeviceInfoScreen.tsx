import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../Components/ListRow';
import { RowGroup } from '../../Components/RowGroup';
import { ScreenContent } from '../../Components/ScreenContent';
import { SectionTitle } from '../../Components/SectionTitle';
import { ValueRow } from '../../Components/ValueRow';
import { NO_VALUE } from '../../Helpers/formatDecimal';
import { formatSignal } from '../../Helpers/formatSignal';
import { UNIT_SYMBOLS } from '../../Models/temperature';
import type { TabScreenProps } from '../../Navigation/routes';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectDeviceInfo, selectIsDemo, selectRssi } from '../../Stores/Connection/selectors';
import { useAppSelector, useFocusedSelector } from '../../Stores/hooks';
import { RecordsSection } from '../Records/RecordsSection';
import { useStyles } from './DeviceInfoScreenStyle';
import { DisconnectAction } from './DisconnectAction';
import { ForgetAction } from './ForgetAction';

export function DeviceInfoScreen({ navigation }: TabScreenProps<'DeviceInfo'>): ReactElement {
  const styles = useStyles();
  const { model, firmware, serial } = useAppSelector(selectDeviceInfo);
  const isDemo = useAppSelector(selectIsDemo);
  const unit = useAppSelector(selectTempUnit);
  const rssi = useFocusedSelector(selectRssi);
  return (
    <ScreenContent>
      <SectionTitle>Monitor</SectionTitle>
      <RowGroup>
        <ValueRow label="Model" value={model} />
        <ValueRow label="Firmware" value={firmware} />
        <ValueRow label="Serial number" value={serial} />
        <ValueRow label="Signal" value={rssi === null ? NO_VALUE : formatSignal(rssi)} />
      </RowGroup>
      <RecordsSection />
      <SectionTitle>This phone</SectionTitle>
      <RowGroup>
        <ListRow
          leading="cog-outline"
          title="App settings"
          subtitle={`Temperatures in ${UNIT_SYMBOLS[unit]}`}
          onPress={() => navigation.navigate('AppSettings')}
        />
      </RowGroup>
      <View style={styles.actions}>
        <DisconnectAction />
        {!isDemo && <ForgetAction />}
      </View>
    </ScreenContent>
  );
}
