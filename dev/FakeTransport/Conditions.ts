import type { DemoScenario } from '../../App/Models/DemoScenario';
import type { ChannelFault, FanFault } from '../../App/Models/LiveFrame';

/** What is physically happening to the transformer and its sensors. Records are by channel number. */
export interface Conditions {
  /** Replaces the load cycle. Null gives "no reading" without a fault. */
  fixedTemperaturesC: Partial<Record<number, number | null>>;
  channelFaults: Partial<Record<number, ChannelFault>>;
  /** Reported whether or not the bank is running. */
  fanFaults: FanFault[];
  alertCodes: number[];
  isOverheating: boolean;
  /** Channel 3 is open for 20 s every 2 minutes. */
  hasPeriodicOpenFault: boolean;
}

export const NORMAL_CONDITIONS: Conditions = {
  fixedTemperaturesC: {},
  channelFaults: {},
  fanFaults: [],
  alertCodes: [],
  isOverheating: false,
  hasPeriodicOpenFault: false,
};

const DEMO_CONDITIONS: Conditions = { ...NORMAL_CONDITIONS, hasPeriodicOpenFault: true };

export const SCENARIO_CONDITIONS: Record<DemoScenario, Conditions> = {
  normal: DEMO_CONDITIONS,
  overheating: { ...DEMO_CONDITIONS, isOverheating: true },
  fanFault: { ...DEMO_CONDITIONS, fanFaults: [{ bank: 1, type: 'underCurrent' }] },
  shortedSensor: { ...DEMO_CONDITIONS, channelFaults: { 4: 'shorted' } },
  badConnection: { ...DEMO_CONDITIONS, channelFaults: { 5: 'badConnection' } },
};

const PERIODIC_FAULT = { channelNumber: 3, intervalMs: 120_000, durationMs: 20_000 };

export function getChannelFault(
  conditions: Conditions,
  channelNumber: number,
  elapsedMs: number,
): ChannelFault {
  const isPeriodicallyOpen =
    conditions.hasPeriodicOpenFault &&
    channelNumber === PERIODIC_FAULT.channelNumber &&
    isWithinRepeatingWindow(elapsedMs, PERIODIC_FAULT.intervalMs, PERIODIC_FAULT.durationMs);
  return conditions.channelFaults[channelNumber] ?? (isPeriodicallyOpen ? 'open' : 'none');
}

/** True for `durationMs` from every multiple of `intervalMs` except 0. */
export function isWithinRepeatingWindow(
  elapsedMs: number,
  intervalMs: number,
  durationMs: number,
): boolean {
  return elapsedMs >= intervalMs && elapsedMs % intervalMs < durationMs;
}
