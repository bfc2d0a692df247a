import type { ReactElement } from 'react';

import { THRESHOLDS, type ThresholdSettings } from '../../../Models/Config/configSettings';
import { describeSwitchPoints } from '../../../Models/Config/describeSwitchPoints';
import { selectTempUnit } from '../../../Stores/AppSettings/selectors';
import { selectResolvedDraft } from '../../../Stores/Drafts/selectors';
import { useAppSelector } from '../../../Stores/hooks';
import { NumberSettingPair } from '../Fields/NumberSettingPair';
import { SourceReading } from '../Live/SourceReading';

function ThresholdFields({ threshold }: { threshold: ThresholdSettings }): ReactElement {
  const { setpoint, deadband } = threshold;
  const switchPoints = useAppSelector(state => {
    const { thresholds } = selectResolvedDraft(state, 'thresholds').config;
    return describeSwitchPoints(threshold, thresholds, selectTempUnit(state));
  });
  return (
    <NumberSettingPair
      first={{ setting: setpoint, label: setpoint.label, noteLabel: '' }}
      second={{ setting: deadband, label: 'Deadband' }}
      hint={switchPoints}
    />
  );
}

export function ThresholdsForm(): ReactElement {
  return (
    <>
      <SourceReading source="max" />
      {Object.values(THRESHOLDS).map(threshold => (
        <ThresholdFields key={threshold.setpoint.path} threshold={threshold} />
      ))}
    </>
  );
}
