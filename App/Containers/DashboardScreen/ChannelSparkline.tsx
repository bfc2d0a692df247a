import { memo, type ReactElement } from 'react';

import { Sparkline } from '../../Components/Chart/Sparkline';
import { getChannelSeries } from '../../Models/Chart/Series';
import { selectSparklineWindow } from '../../Stores/Graphs/selectors';
import { useFocusedSelector } from '../../Stores/hooks';
import { useTheme } from '../../Theme';

interface ChannelSparklineProps {
  channelNumber: number;
  isStale: boolean;
}

/** The channel's last three minutes. It fills its parent. */
export const ChannelSparkline = memo(function ChannelSparklineView({
  channelNumber,
  isStale,
}: ChannelSparklineProps): ReactElement {
  const { colors, seriesColors } = useTheme();
  const sampleWindow = useFocusedSelector(selectSparklineWindow);
  return (
    <Sparkline
      sampleWindow={sampleWindow}
      series={getChannelSeries(channelNumber)}
      color={isStale ? colors.outline : seriesColors[channelNumber - 1]}
    />
  );
});
