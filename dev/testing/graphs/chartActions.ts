import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { fireLayout } from '../phoneEvents';
import { openTab, pressElement } from '../userActions';
import { parsePath, type PathPoint } from './parsePath';

/** Sizes on a phone that is 390 points wide. */
export const CHART_WIDTH = 348;
const PLOT_HEIGHTS = [190, 60];
const SPARKLINE_SIZE = { width: 60, height: 28 };

/** Reports the sizes that a phone's layout pass would, without which a chart draws nothing. */
export async function layOutChart(width = CHART_WIDTH): Promise<void> {
  await fireLayout(screen.getByTestId('chart'), { width, height: 300 });
  for (const [index, plot] of screen.getAllByTestId('plot').entries()) {
    await fireLayout(plot, { width, height: PLOT_HEIGHTS[index] });
  }
}

export async function layOutSparklines(): Promise<void> {
  for (const sparkline of screen.getAllByTestId('sparkline', { includeHiddenElements: true })) {
    await fireLayout(sparkline, SPARKLINE_SIZE);
  }
}

export async function openGraphs(): Promise<void> {
  await openTab('Graphs');
  await layOutChart();
}

export function selectWindow(windowMin: number): Promise<void> {
  return pressElement(screen.getByRole('radio', { name: `${windowMin} min` }));
}

/** Drags the cursor to `x` points from the chart's left edge and lifts the finger. */
export async function dragCursor(x: number): Promise<void> {
  const gesture = createGestureController('cursor-drag');
  await act(async () => {
    gesture.begin();
    gesture.activate({ x: 0 });
    gesture.update({ x });
    gesture.end();
  });
}

/** Returns the subpaths that the chart draws for a series, such as "channel3" or "fan". */
export function getDrawnPaths(kind: 'line' | 'dots', seriesId: string): PathPoint[][] {
  return parsePath(screen.queryByTestId(`${kind}-${seriesId}`)?.props.d ?? '');
}
