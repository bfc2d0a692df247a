import clamp from 'lodash/clamp';

import type { AnalogOutput } from '../DeviceConfig';

export const MIN_LOOP_CURRENT_MA = 4;
export const MAX_LOOP_CURRENT_MA = 20;

/** Returns where `tempC` lies in the output's range, clamped to 0…1. */
export function getRangeFraction({ minC, maxC }: AnalogOutput, tempC: number): number {
  return clamp((tempC - minC) / (maxC - minC), 0, 1);
}

export function computeLoopCurrentMa(output: AnalogOutput, tempC: number): number {
  const spanMa = MAX_LOOP_CURRENT_MA - MIN_LOOP_CURRENT_MA;
  return MIN_LOOP_CURRENT_MA + spanMa * getRangeFraction(output, tempC);
}
