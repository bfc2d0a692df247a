import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../Components/AppText';
import { useFillTransition } from '../../Components/useColorTransition';
import { NO_VALUE } from '../../Helpers/formatDecimal';
import type { NamesConfig } from '../../Models/DeviceConfig';
import type { RelayId } from '../../Models/LiveFrame';
import { DEFAULT_NAMES, getRelayLabel } from '../../Models/names';
import { useFocusedSelector } from '../../Stores/hooks';
import { selectIsStale, selectLatestFrame } from '../../Stores/Live/selectors';
import { useTheme, type ColorName } from '../../Theme';
import { useStyles } from './DashboardScreenStyle';

const ON_FILLS: Partial<Record<RelayId, ColorName>> = { alarm: 'warning', trip: 'critical' };

function getChipFill(relayId: RelayId, isOn: boolean, isStale: boolean): ColorName {
  if (!isOn) {
    return 'surface';
  }
  return isStale ? 'surfaceMuted' : (ON_FILLS[relayId] ?? 'text');
}

interface RelayChipProps {
  relayId: RelayId;
  names: NamesConfig;
}

export function RelayChip({ relayId, names }: RelayChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStale = useFocusedSelector(selectIsStale);
  // Undefined before the first frame.
  const isOn = useFocusedSelector(state => selectLatestFrame(state)?.relays[relayId]);
  const fill = useFillTransition(colors[getChipFill(relayId, isOn === true, isStale)]);
  const color = isOn && !isStale ? 'onFill' : 'textSecondary';
  const stateText = isOn ? 'On' : 'Off';
  const spokenState = isOn === undefined ? 'no reading' : stateText;
  const functionName = DEFAULT_NAMES.relays[relayId];

  return (
    <Animated.View
      accessible
      aria-label={`${getRelayLabel(names, relayId)} relay: ${spokenState}${isStale ? ', out of date' : ''}`}
      style={[styles.relayChip, isStale && styles.staleRelayChip, fill]}
    >
      <View style={styles.relayLine}>
        <AppText variant="small" color={color}>
          {functionName}
        </AppText>
        <AppText variant="small" weight="bold" color={color}>
          {isOn === undefined ? NO_VALUE : stateText}
        </AppText>
      </View>
      {names.relays[relayId] !== functionName && (
        <AppText variant="small" weight="medium" color={color}>
          {names.relays[relayId]}
        </AppText>
      )}
    </Animated.View>
  );
}
