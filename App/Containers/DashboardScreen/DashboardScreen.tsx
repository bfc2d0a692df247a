import type { ReactElement } from 'react';

import { Grid } from '../../Components/Grid';
import { ScreenContent } from '../../Components/ScreenContent';
import { CHANNEL_NUMBERS } from '../../Models/LiveFrame';
import type { TabScreenProps } from '../../Navigation/routes';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { selectDeviceInfo } from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { useIsLandscape } from '../../Theme';
import { useScreenWakeLock } from '../Shared/useScreenWakeLock';
import { AlertSummary } from './AlertSummary';
import { AuxiliaryReadings } from './AuxiliaryReadings';
import { ChannelCard } from './ChannelCard';
import { DisabledChannelCard } from './DisabledChannelCard';
import { HottestChannel } from './HottestChannel';
import { RelayChips } from './RelayChips';
import { ResetPeaksAction } from './ResetPeaksAction';

const MIN_CHANNEL_WIDTH = 136;
const MIN_PANEL_WIDTH = 300;

/** Lays out the panels. Each selects its own live values, so a frame does not render this. */
export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactElement {
  useScreenWakeLock();
  const { thermocouples, names } = useAppSelector(selectDeviceConfig);
  const { supportsResetPeaks } = useAppSelector(selectDeviceInfo);
  const enabledChannels = CHANNEL_NUMBERS.filter(
    number => thermocouples.channelsEnabled[number - 1],
  );
  const disabledChannels = CHANNEL_NUMBERS.filter(number => !enabledChannels.includes(number));
  // Six channels would leave a second row of four half empty.
  const landscapeColumnCount = enabledChannels.length === 6 ? 3 : 4;
  const channelColumnCounts = useIsLandscape() ? [landscapeColumnCount, 2] : [2];

  return (
    <ScreenContent isFullWidth>
      <Grid columnCounts={[2]} minCellWidth={MIN_PANEL_WIDTH}>
        <AlertSummary onPress={() => navigation.navigate('Alerts')} />
        <HottestChannel />
      </Grid>
      <Grid columnCounts={channelColumnCounts} minCellWidth={MIN_CHANNEL_WIDTH}>
        {enabledChannels.map(channelNumber => (
          <ChannelCard
            key={channelNumber}
            channelNumber={channelNumber}
            onPress={() => navigation.navigate('ChannelGraph', { channelNumber })}
          />
        ))}
      </Grid>
      {disabledChannels.length > 0 && (
        <Grid columnCounts={channelColumnCounts} minCellWidth={MIN_CHANNEL_WIDTH}>
          {disabledChannels.map(channelNumber => (
            <DisabledChannelCard key={channelNumber} channelNumber={channelNumber} names={names} />
          ))}
        </Grid>
      )}
      <Grid columnCounts={[2]} minCellWidth={MIN_PANEL_WIDTH}>
        <AuxiliaryReadings />
        <RelayChips />
      </Grid>
      {supportsResetPeaks && <ResetPeaksAction />}
    </ScreenContent>
  );
}
