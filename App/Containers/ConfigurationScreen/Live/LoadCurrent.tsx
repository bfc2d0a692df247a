import type { ReactElement } from 'react';

import { formatCount } from '../../../Helpers/formatCount';
import { formatCurrent } from '../../../Helpers/formatCurrent';
import type { LiveFrame } from '../../../Models/LiveFrame';
import { LivePanel } from './LivePanel';
import { useCurrentFrame } from './useCurrentFrame';

type Load = 'fan' | 'heater';

function describeLoadState(load: Load, { relays }: LiveFrame): string {
  if (load === 'heater') {
    return relays.heater ? 'heater on' : 'heater off';
  }
  const runningCount = [relays.fan1, relays.fan2].filter(Boolean).length;
  return runningCount === 0 ? 'fans off' : `${formatCount(runningCount, 'bank')} on`;
}

/** The live current with its relay state, which explains a reading of 0 A. */
export function LoadCurrent({ load }: { load: Load }): ReactElement {
  const frame = useCurrentFrame();
  if (!frame) {
    return <LivePanel label="Current now" value={null} />;
  }
  const currentA = load === 'fan' ? frame.fanCurrentA : frame.heaterCurrentA;
  return (
    <LivePanel
      label={`Current now, ${describeLoadState(load, frame)}`}
      value={formatCurrent(currentA)}
    />
  );
}
