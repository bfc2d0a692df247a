import type { ReactElement } from 'react';

import { version } from '../../../package.json';
import { AppHeader } from '../../Components/AppHeader';
import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { RowGroup } from '../../Components/RowGroup';
import { ScreenContent } from '../../Components/ScreenContent';
import { SectionTitle } from '../../Components/SectionTitle';
import { SegmentedControl, type Option } from '../../Components/SegmentedControl';
import { ValueRow } from '../../Components/ValueRow';
import type { TemperatureUnit } from '../../Models/temperature';
import type { StackScreenProps } from '../../Navigation/routes';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { tempUnitChanged } from '../../Stores/AppSettings/slice';
import { useAppDispatch, useAppSelector } from '../../Stores/hooks';
import { StorageNotice } from '../Shared/StorageNotice';
import { useStyles } from './AppSettingsScreenStyle';

const UNIT_OPTIONS: Option<TemperatureUnit>[] = [
  { value: 'C', label: 'Celsius (°C)' },
  { value: 'F', label: 'Fahrenheit (°F)' },
];

export function AppSettingsScreen({ navigation }: StackScreenProps<'AppSettings'>): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const tempUnit = useAppSelector(selectTempUnit);
  return (
    <>
      <AppHeader title="App settings" onBack={() => navigation.goBack()} />
      <ScreenContent>
        <StorageNotice dataKey="appSettings" />
        <SectionTitle>Temperature unit</SectionTitle>
        <Card style={styles.unitCard}>
          <SegmentedControl
            accessibilityLabel="Temperature unit"
            options={UNIT_OPTIONS}
            value={tempUnit}
            onChange={unit => dispatch(tempUnitChanged(unit))}
          />
          <AppText variant="small" color="textSecondary">
            Changes what you see and type. The monitor, CSV exports and settings files always use
            °C.
          </AppText>
        </Card>
        <SectionTitle>About</SectionTitle>
        <RowGroup>
          <ValueRow label="App version" value={version} />
          <ValueRow label="Theme" value="Follows the phone" />
        </RowGroup>
        <AppText variant="small" color="textSecondary" style={styles.footnote}>
          Coilwatch has no account and no server. Data leaves this phone only when you share a file.
        </AppText>
      </ScreenContent>
    </>
  );
}
