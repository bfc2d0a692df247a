import type { ReactElement } from 'react';

import { CHANNEL_FAULT_LABELS, CHANNEL_NUMBERS } from '../../../App/Models/LiveFrame';
import { ALERT_CODES } from '../../../App/Protocol/alertCodes';
import type { SimulatedMonitor } from '../../FakeTransport';
import { SelectControl, SwitchControl } from './controls';

const SENSOR_LABELS = { none: 'Normal', ...CHANNEL_FAULT_LABELS };
const FAN_LABELS = { none: 'Normal', underCurrent: 'Under-current', overCurrent: 'Over-current' };

export function FaultControls({ monitor }: { monitor: SimulatedMonitor }): ReactElement {
  const { channelFaults, fanFaults, alertCodes, isOverheating } = monitor.conditions;

  function renderAlertSwitch(label: string, code: number): ReactElement {
    const otherCodes = alertCodes.filter(other => other !== code);
    return (
      <SwitchControl
        label={label}
        value={alertCodes.includes(code)}
        onChange={isOn =>
          monitor.setConditions({ alertCodes: isOn ? [...otherCodes, code] : otherCodes })
        }
      />
    );
  }

  return (
    <>
      <h3>Faults on {monitor.identity.serial}</h3>
      <div className="control-grid">
        <SwitchControl
          label="Overheating"
          value={isOverheating}
          onChange={isOn => monitor.setConditions({ isOverheating: isOn })}
        />
        <SelectControl
          label="Fan 1"
          value={fanFaults.at(0)?.type ?? 'none'}
          optionLabels={FAN_LABELS}
          onChange={type =>
            monitor.setConditions({ fanFaults: type === 'none' ? [] : [{ bank: 1, type }] })
          }
        />
        {renderAlertSwitch('Heater under-current', ALERT_CODES.heaterUnderCurrent)}
        {renderAlertSwitch('Board too hot', ALERT_CODES.boardOverTemperature)}
        {CHANNEL_NUMBERS.map(channelNumber => (
          <SelectControl
            key={channelNumber}
            label={`Channel ${channelNumber}`}
            value={channelFaults[channelNumber] ?? 'none'}
            optionLabels={SENSOR_LABELS}
            onChange={fault => monitor.setChannelFault(channelNumber, fault)}
          />
        ))}
      </div>
    </>
  );
}
