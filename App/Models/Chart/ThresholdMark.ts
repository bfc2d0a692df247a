import sortBy from 'lodash/sortBy';

import type { ThresholdsConfig } from '../DeviceConfig';
import { formatSetting, type TemperatureUnit } from '../temperature';

/** The heater set point is usually far below the readings, and drawing it would flatten them. */
const HEATER_MARK_RANGE_C = 10;

export interface ThresholdMark {
  name: 'Trip' | 'Alarm' | 'Fan' | 'Heater';
  valueC: number;
  /** For example "Trip 110". */
  label: string;
}

/** Lists Trip, Alarm and Fan, and Heater if `lowestReadingC` is near or below it. Highest first. */
export function listThresholdMarks(
  { tripC, alarmC, fanOnC, heaterOnC }: ThresholdsConfig,
  lowestReadingC: number,
  unit: TemperatureUnit,
): ThresholdMark[] {
  const createMark = (name: ThresholdMark['name'], valueC: number): ThresholdMark => ({
    name,
    valueC,
    label: `${name} ${formatSetting(valueC, unit)}`,
  });
  const marks = [createMark('Trip', tripC), createMark('Alarm', alarmC), createMark('Fan', fanOnC)];
  if (lowestReadingC <= heaterOnC + HEATER_MARK_RANGE_C) {
    marks.push(createMark('Heater', heaterOnC));
  }
  return sortBy(marks, mark => -mark.valueC);
}

/**
 * Returns the center of each label: at its line in `lineYs`, which is ascending, or moved just far
 * enough that no two labels overlap and none is below `maxY`.
 */
export function spreadLabels(
  lineYs: readonly number[],
  labelHeight: number,
  maxY: number,
): number[] {
  let previousY = -Infinity;
  return lineYs.map((lineY, index) => {
    const remainingHeight = (lineYs.length - 1 - index) * labelHeight;
    previousY = Math.min(Math.max(lineY, previousY + labelHeight), maxY - remainingHeight);
    return previousY;
  });
}
