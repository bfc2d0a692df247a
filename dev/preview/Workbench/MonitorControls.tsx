import { useState, type ReactElement } from 'react';

import type { FakeServices } from '../../FakeServices';
import type { SimulatedMonitor } from '../../FakeTransport';
import { SwitchControl } from './controls';
import { FaultControls } from './FaultControls';

const FLAG_CONTROLS = [
  { flag: 'hasStalledFrames', label: 'Stalled frames' },
  { flag: 'isPollOnly', label: 'Poll only' },
  { flag: 'hasReadBackMismatch', label: 'Read-back mismatch' },
  { flag: 'isHeldByAnotherPhone', label: 'Held by another phone' },
] as const;

export function MonitorControls({ fakes }: { fakes: FakeServices }): ReactElement {
  const { monitors, transport } = fakes;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const monitor = monitors[selectedIndex];

  function describeState(candidate: SimulatedMonitor): string {
    if (!candidate.isPowered) {
      return 'Off';
    }
    if (!transport.monitors.includes(candidate)) {
      return 'Out of range';
    }
    return candidate.counters.activeLinkCount > 0 ? 'Linked' : 'Idle';
  }

  function setInRange(isInRange: boolean): void {
    const otherMonitors = transport.monitors.filter(other => other !== monitor);
    transport.setMonitorsInRange(isInRange ? [...otherMonitors, monitor] : otherMonitors);
  }

  return (
    <section>
      <h2>Monitors</h2>
      <div className="monitor-options" role="radiogroup" aria-label="Monitor to control">
        {monitors.map((candidate, index) => (
          <label key={candidate.id}>
            <input
              type="radio"
              name="monitor"
              checked={index === selectedIndex}
              onChange={() => setSelectedIndex(index)}
            />
            <strong>{candidate.identity.serial}</strong>
            <small>
              v{candidate.identity.firmware} · {describeState(candidate)}
            </small>
          </label>
        ))}
      </div>
      <div className="control-grid">
        <SwitchControl
          label="In range"
          value={transport.monitors.includes(monitor)}
          onChange={setInRange}
        />
        <SwitchControl
          label="Power"
          value={monitor.isPowered}
          onChange={isOn => (isOn ? monitor.powerOn() : monitor.powerOff())}
        />
        {FLAG_CONTROLS.map(({ flag, label }) => (
          <SwitchControl
            key={flag}
            label={label}
            value={monitor.flags[flag]}
            onChange={isOn => (monitor.flags[flag] = isOn)}
          />
        ))}
      </div>
      <FaultControls monitor={monitor} />
    </section>
  );
}
