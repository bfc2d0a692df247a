import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';

import { Grid } from '../../Components/Grid';
import { RELAY_IDS } from '../../Models/LiveFrame';
import { DEFAULT_NAMES } from '../../Models/names';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { RelayChip } from './RelayChip';

const MIN_CHIP_WIDTH = 81;
const MIN_NAMED_CHIP_WIDTH = 136;

export function RelayChips(): ReactElement {
  const { names } = useAppSelector(selectDeviceConfig);
  const hasCustomNames = !isEqual(names.relays, DEFAULT_NAMES.relays);
  return (
    <Grid
      columnCounts={[4, 3, 2]}
      minCellWidth={hasCustomNames ? MIN_NAMED_CHIP_WIDTH : MIN_CHIP_WIDTH}
    >
      {RELAY_IDS.map(relayId => (
        <RelayChip key={relayId} relayId={relayId} names={names} />
      ))}
    </Grid>
  );
}
