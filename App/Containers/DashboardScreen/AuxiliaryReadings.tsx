import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { Reading } from '../../Components/Reading';
import { formatDecimal } from '../../Helpers/formatDecimal';
import type { LiveFrame } from '../../Models/LiveFrame';
import { formatReading, UNIT_SYMBOLS } from '../../Models/temperature';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { useAppSelector, useFocusedSelector } from '../../Stores/hooks';
import { selectIsStale, selectLatestFrame } from '../../Stores/Live/selectors';
import { useStyles } from './DashboardScreenStyle';

interface LabeledReadingProps {
  label: string;
  unitSymbol: string;
  formatValue: (frame: LiveFrame) => string | null;
}

function LabeledReading({ label, unitSymbol, formatValue }: LabeledReadingProps): ReactElement {
  const styles = useStyles();
  const isStale = useFocusedSelector(selectIsStale);
  const value = useFocusedSelector(state => {
    const frame = selectLatestFrame(state);
    return frame && formatValue(frame);
  });
  const valueText = value === null ? 'no reading' : `${value} ${unitSymbol}`;
  return (
    <View
      accessible
      aria-label={`${label}: ${valueText}${isStale ? ', out of date' : ''}`}
      style={styles.auxiliaryReading}
    >
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <Reading value={value} unitSymbol={unitSymbol} size="medium" isStale={isStale} />
    </View>
  );
}

/** Fan current, heater current and board temperature. */
export function AuxiliaryReadings(): ReactElement {
  const styles = useStyles();
  const unit = useAppSelector(selectTempUnit);
  return (
    <Card style={styles.auxiliaryCard}>
      <LabeledReading
        label="Fan current"
        unitSymbol="A"
        formatValue={frame => formatDecimal(frame.fanCurrentA, 1)}
      />
      <LabeledReading
        label="Heater current"
        unitSymbol="A"
        formatValue={frame => formatDecimal(frame.heaterCurrentA, 1)}
      />
      <LabeledReading
        label="Board"
        unitSymbol={UNIT_SYMBOLS[unit]}
        formatValue={({ boardTempC }) =>
          boardTempC === null ? null : formatReading(boardTempC, unit)
        }
      />
    </Card>
  );
}
