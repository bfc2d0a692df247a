import type { ReactElement } from 'react';

import { AppText } from '../../../Components/AppText';
import { CHANNEL_FAULT_LABELS, type ChannelReading } from '../../../Models/LiveFrame';
import { formatTemperature, type TemperatureUnit } from '../../../Models/temperature';
import { selectTempUnit } from '../../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../../Stores/Config/selectors';
import { useAppSelector, useFocusedSelector } from '../../../Stores/hooks';
import { selectIsStale, selectLatestFrame } from '../../../Stores/Live/selectors';

function describeLiveReading(
  reading: ChannelReading | undefined,
  isStale: boolean,
  unit: TemperatureUnit,
): string {
  if (isStale) {
    return 'No current reading';
  }
  if (reading && reading.fault !== 'none') {
    return `Sensor fault: ${CHANNEL_FAULT_LABELS[reading.fault]}`;
  }
  return !reading || reading.tempC === null ? 'No reading' : formatTemperature(reading.tempC, unit);
}

interface LiveChannelTextProps {
  channelNumber: number;
  /** True when the draft enables or disables the channel. */
  isToggled?: boolean;
}

/** A channel's live reading or fault, as the monitor has it now. */
export function LiveChannelText({
  channelNumber,
  isToggled = false,
}: LiveChannelTextProps): ReactElement {
  const unit = useAppSelector(selectTempUnit);
  const isStale = useAppSelector(selectIsStale);
  const isEnabled = useAppSelector(
    state => selectDeviceConfig(state).thermocouples.channelsEnabled[channelNumber - 1],
  );
  const reading = useFocusedSelector(state =>
    isEnabled ? selectLatestFrame(state)?.channels[channelNumber - 1] : undefined,
  );
  const hasFault = !isStale && reading !== undefined && reading.fault !== 'none';
  const status = isEnabled ? describeLiveReading(reading, isStale, unit) : 'Disabled';
  return (
    <AppText variant="small" color={hasFault ? 'warning' : 'textSecondary'}>
      {isToggled ? `${status} · ${isEnabled ? 'off' : 'on'} after saving` : status}
    </AppText>
  );
}
