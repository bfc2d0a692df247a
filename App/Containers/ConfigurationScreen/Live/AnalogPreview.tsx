import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { formatDecimal } from '../../../Helpers/formatDecimal';
import {
  computeLoopCurrentMa,
  getRangeFraction,
  MAX_LOOP_CURRENT_MA,
  MIN_LOOP_CURRENT_MA,
} from '../../../Models/Config/analogOutput';
import { ANALOG_OUTPUT } from '../../../Models/Config/configSettings';
import { findSourceChannel } from '../../../Models/Config/findSourceChannel';
import { formatTemperature } from '../../../Models/temperature';
import { selectTempUnit } from '../../../Stores/AppSettings/selectors';
import { selectResolvedDraft } from '../../../Stores/Drafts/selectors';
import { useAppSelector } from '../../../Stores/hooks';
import { createThemedStyles, SPACING } from '../../../Theme';
import { LivePanel } from './LivePanel';
import { useCurrentFrame } from './useCurrentFrame';

/** The loop current that the form's source and range give for the live reading. */
export function AnalogPreview(): ReactElement {
  const styles = useStyles();
  const unit = useAppSelector(selectTempUnit);
  const { config, errors } = useAppSelector(state => selectResolvedDraft(state, 'outputs'));
  const frame = useCurrentFrame();
  const { analogOut } = config.outputs;
  const { channelsEnabled } = config.thermocouples;
  const isRangeValid = !errors[ANALOG_OUTPUT.min.path] && !errors[ANALOG_OUTPUT.max.path];
  const reading =
    isRangeValid && frame
      ? findSourceChannel(analogOut.sourceChannel, frame, channelsEnabled)
      : null;
  const fillPercent = reading ? 100 * getRangeFraction(analogOut, reading.tempC) : 0;
  return (
    <LivePanel
      label={reading ? `Preview at ${formatTemperature(reading.tempC, unit)}` : 'Preview'}
      value={reading && `${formatDecimal(computeLoopCurrentMa(analogOut, reading.tempC), 2)} mA`}
      placeholder={isRangeValid ? undefined : 'No valid range'}
    >
      <View aria-hidden style={styles.scale}>
        <AppText variant="caption" color="textSecondary">
          {MIN_LOOP_CURRENT_MA}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${fillPercent}%` }]} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {MAX_LOOP_CURRENT_MA}
        </AppText>
      </View>
    </LivePanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', backgroundColor: colors.textSecondary },
}));
