import type { ReactElement } from 'react';

import { findSourceChannel } from '../../../Models/Config/findSourceChannel';
import { getChannelLabel } from '../../../Models/names';
import { formatTemperature } from '../../../Models/temperature';
import { selectTempUnit } from '../../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../../Stores/Config/selectors';
import { useAppSelector } from '../../../Stores/hooks';
import { LivePanel } from './LivePanel';
import { useCurrentFrame } from './useCurrentFrame';

/** The live temperature of one channel, or of the hottest one. */
export function SourceReading({ source }: { source: number | 'max' }): ReactElement {
  const unit = useAppSelector(selectTempUnit);
  const { names, thermocouples } = useAppSelector(selectDeviceConfig);
  const frame = useCurrentFrame();
  const reading = frame && findSourceChannel(source, frame, thermocouples.channelsEnabled);
  const hottestLabel = reading
    ? `Hottest now: ${getChannelLabel(names, reading.index)}`
    : 'Hottest now';
  return (
    <LivePanel
      label={source === 'max' ? hottestLabel : `${getChannelLabel(names, source)} now`}
      value={reading && formatTemperature(reading.tempC, unit)}
    />
  );
}
