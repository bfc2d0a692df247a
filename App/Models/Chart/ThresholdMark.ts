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

/** Groups neighboring `marks` whose labels would overlap, so that they can be set side by side. */
export function groupOverlappingMarks(
  marks: readonly ThresholdMark[],
  getY: (valueC: number) => number,
  labelHeight: number,
): ThresholdMark[][] {
  const groups: ThresholdMark[][] = [];
  marks.forEach((mark, index) => {
    if (index > 0 && getY(mark.valueC) - getY(marks[index - 1].valueC) < labelHeight) {
      groups[groups.length - 1].push(mark);
    } else {
      groups.push([mark]);
    }
  });
  return groups;
}
