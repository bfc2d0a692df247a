import range from 'lodash/range';
import sum from 'lodash/sum';

import type { CurrentLimits, FansHeaterConfig } from '../../App/Models/DeviceConfig';
import type { FanFault } from '../../App/Models/LiveFrame';
import { ALERT_CODES } from '../../App/Protocol/alertCodes';
import { isWithinRepeatingWindow } from './Conditions';

const BANK_CURRENTS_A = { normal: 2.4, underCurrent: 0, overCurrent: 9 };
const HEATER_CURRENT_A = 1.5;
const HEATER_ALERT_CODES = {
  underCurrent: ALERT_CODES.heaterUnderCurrent,
  overCurrent: ALERT_CODES.heaterOverCurrent,
};

const HOUR_MS = 3_600_000;
const EXERCISE_DURATION_MS = 60_000;

export function isFanExerciseRunning(exerciseHours: number, elapsedMs: number): boolean {
  return (
    exerciseHours > 0 &&
    isWithinRepeatingWindow(elapsedMs, exerciseHours * HOUR_MS, EXERCISE_DURATION_MS)
  );
}

/** The limits apply to the total current of the running banks. */
export function measureFans(
  fan: FansHeaterConfig['fan'],
  isOn: boolean,
  injectedFaults: FanFault[],
): { currentA: number; faults: FanFault[] } {
  const banks = range(1, fan.banks + 1);
  const faults = injectedFaults.filter(fault => banks.includes(fault.bank));
  if (!isOn) {
    return { currentA: 0, faults };
  }
  const currentA = sum(
    banks.map(bank => BANK_CURRENTS_A[faults.find(fault => fault.bank === bank)?.type ?? 'normal']),
  );
  const type = checkCurrent(currentA, fan);
  const isLimitFault = type !== null && faults.length === 0;
  return { currentA, faults: isLimitFault ? banks.map(bank => ({ bank, type })) : faults };
}

export function measureHeater(
  limits: CurrentLimits,
  isOn: boolean,
): { currentA: number; alertCodes: number[] } {
  if (!isOn) {
    return { currentA: 0, alertCodes: [] };
  }
  const type = checkCurrent(HEATER_CURRENT_A, limits);
  return { currentA: HEATER_CURRENT_A, alertCodes: type ? [HEATER_ALERT_CODES[type]] : [] };
}

function checkCurrent(currentA: number, limits: CurrentLimits): FanFault['type'] | null {
  if (currentA < limits.currentFaultLowA) {
    return 'underCurrent';
  }
  return currentA > limits.currentFaultHighA ? 'overCurrent' : null;
}
