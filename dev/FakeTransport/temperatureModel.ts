import { toTenths } from '../../App/Models/temperature';

export const LOAD_CYCLE_MS = 180_000;

/** The cycle starts at 75% load and rising, so the fans are on in the first frame. */
const LOAD_PHASE_RAD = Math.PI / 6;
const RIPPLE_PERIOD_MS = 23_000;
const RIPPLE_C = 0.4;

/** The temperature of one measuring point at no load, at full load and when overheated. */
interface TemperatureProfile {
  idleC: number;
  loadedC: number;
  overheatedC: number;
}

const CHANNEL_PROFILES: readonly TemperatureProfile[] = [
  { idleC: 56, loadedC: 83, overheatedC: 108 },
  { idleC: 58, loadedC: 88, overheatedC: 118 },
  { idleC: 54, loadedC: 78, overheatedC: 101 },
  { idleC: 52, loadedC: 68, overheatedC: 84 },
  { idleC: 45, loadedC: 60, overheatedC: 73 },
  { idleC: 41, loadedC: 52, overheatedC: 63 },
  { idleC: 47, loadedC: 64, overheatedC: 78 },
  { idleC: 43, loadedC: 56, overheatedC: 68 },
];

const BOARD_PROFILE: TemperatureProfile = { idleC: 35, loadedC: 39, overheatedC: 44 };

/** `overheatFraction` moves the result from the load cycle (0) to the overheated level (1). */
export function computeChannelTemperature(
  channelNumber: number,
  elapsedMs: number,
  overheatFraction: number,
): number {
  const profile = CHANNEL_PROFILES[channelNumber - 1];
  const rippleC = RIPPLE_C * Math.sin((2 * Math.PI * elapsedMs) / RIPPLE_PERIOD_MS + channelNumber);
  return toTenths(evaluateProfile(profile, elapsedMs, overheatFraction) + rippleC) / 10;
}

export function computeBoardTemperature(elapsedMs: number, overheatFraction: number): number {
  return toTenths(evaluateProfile(BOARD_PROFILE, elapsedMs, overheatFraction)) / 10;
}

function evaluateProfile(
  { idleC, loadedC, overheatedC }: TemperatureProfile,
  elapsedMs: number,
  overheatFraction: number,
): number {
  const load = (1 + Math.sin((2 * Math.PI * elapsedMs) / LOAD_CYCLE_MS + LOAD_PHASE_RAD)) / 2;
  const cycleC = idleC + (loadedC - idleC) * load;
  return cycleC + (overheatedC - cycleC) * overheatFraction;
}
