import identity from 'lodash/identity';
import partition from 'lodash/partition';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listThresholdMarks, type ThresholdMark } from '../../Models/Chart/ThresholdMark';
import type { TimeScale } from '../../Models/Chart/TimeScale';
import { mergeRanges, type Trace } from '../../Models/Chart/Trace';
import type { ThresholdsConfig } from '../../Models/DeviceConfig';
import type { Sample } from '../../Models/Samples/Sample';
import { convertFromCelsius, type TemperatureUnit } from '../../Models/temperature';
import { Plot } from './Plot';
import { PlotTitle } from './PlotTitle';
import { TimeAxis } from './TimeAxis';

const MIN_CURRENT_RANGE_A = { min: 0, max: 1 };
const NO_MARKS: readonly ThresholdMark[] = [];

interface PlotsProps {
  traces: readonly Trace[];
  thresholds: ThresholdsConfig;
  unit: TemperatureUnit;
  timeScale: TimeScale;
  cursorSample: Sample | null;
  isStale: boolean;
}

/** The temperature plot and, if `traces` has a current, the current plot, around one time axis. */
export function Plots({ traces, thresholds, unit, ...sharedProps }: PlotsProps): ReactElement {
  const [temperatures, currents] = useMemo(
    () => partition(traces, trace => trace.series.kind === 'temperature'),
    [traces],
  );
  const readingRange = mergeRanges(temperatures);
  const marks = useMemo(
    () => listThresholdMarks(thresholds, readingRange.min, unit),
    [thresholds, readingRange.min, unit],
  );
  const markRanges = marks.map(({ valueC }) => ({ min: valueC, max: valueC }));
  const convertTemperature = useCallback(
    (valueC: number) => convertFromCelsius(valueC, unit),
    [unit],
  );

  return (
    <>
      <Plot
        {...sharedProps}
        traces={temperatures}
        range={mergeRanges([readingRange, ...markRanges])}
        convertValue={convertTemperature}
        marks={marks}
        style={styles.temperaturePlot}
      />
      <TimeAxis timeScale={sharedProps.timeScale} />
      {currents.length > 0 && (
        <>
          <PlotTitle title="Current" unitSymbol="A" />
          <Plot
            {...sharedProps}
            traces={currents}
            range={mergeRanges([MIN_CURRENT_RANGE_A, ...currents])}
            convertValue={identity}
            marks={NO_MARKS}
            style={styles.currentPlot}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  temperaturePlot: { flexGrow: 4, minHeight: 160 },
  currentPlot: { flexGrow: 1, minHeight: 56 },
});
