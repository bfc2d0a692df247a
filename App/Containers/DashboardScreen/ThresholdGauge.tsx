import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../Components/AppText';
import { useFillTransition } from '../../Components/useColorTransition';
import type { ThresholdsConfig } from '../../Models/DeviceConfig';
import { formatSetting, type TemperatureUnit } from '../../Models/temperature';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  SPACING,
  useTheme,
  type ColorName,
} from '../../Theme';
import { getGaugePercent, MARKER_PERCENTS } from './gaugeScale';

const MARKER_SPACING_PERCENT = MARKER_PERCENTS[1] - MARKER_PERCENTS[0];
const TRACK_HEIGHT = 8;
const TICK_HEIGHT = 16;

interface Marker {
  label: string;
  setpointC: number;
  color: ColorName;
}

/** Sorted, because a monitor can hold set points in an order that the app would reject. */
function listMarkers({ fanOnC, alarmC, tripC }: ThresholdsConfig): Marker[] {
  const markers: Marker[] = [
    { label: 'Fan', setpointC: fanOnC, color: 'outline' },
    { label: 'Alarm', setpointC: alarmC, color: 'warning' },
    { label: 'Trip', setpointC: tripC, color: 'critical' },
  ];
  return markers.sort((first, second) => first.setpointC - second.setpointC);
}

interface ThresholdGaugeProps {
  tempC: number | null;
  thresholds: ThresholdsConfig;
  unit: TemperatureUnit;
  color: ColorName;
  isStale: boolean;
}

export function ThresholdGauge({
  tempC,
  thresholds,
  unit,
  color,
  isStale,
}: ThresholdGaugeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fill = useFillTransition(colors[color]);
  const markers = listMarkers(thresholds);
  const setpointsC = markers.map(marker => marker.setpointC);
  const fillPercent = tempC === null ? 0 : getGaugePercent(tempC, setpointsC);
  return (
    <View>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { width: `${fillPercent}%` }, fill]} />
      </View>
      <View style={styles.markers}>
        {markers.map(marker => (
          <View key={marker.label} style={styles.marker}>
            <View
              style={[styles.tick, { backgroundColor: colors[isStale ? 'outline' : marker.color] }]}
            />
            <AppText
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.markerLabel}
            >
              {`${marker.label} ${formatSetting(marker.setpointC, unit)}`}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    position: 'absolute',
    top: (TICK_HEIGHT - TRACK_HEIGHT) / 2,
    width: '100%',
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  markers: { flexDirection: 'row', left: `${MARKER_PERCENTS[0] - MARKER_SPACING_PERCENT / 2}%` },
  marker: { alignItems: 'center', gap: SPACING.xs / 2, width: `${MARKER_SPACING_PERCENT}%` },
  tick: { width: 2, height: TICK_HEIGHT },
  markerLabel: { textAlign: 'center' },
}));
