import { createSelector } from '@reduxjs/toolkit';

import { MINUTE_MS } from '../../Models/Samples/SampleBuffer';
import { createSampleWindow } from '../../Models/Samples/SampleWindow';
import { selectGraphWindowMin } from '../AppSettings/selectors';
import type { RootState } from '../rootReducer';
import { selectSampleBuffer } from '../Samples/selectors';

const SPARKLINE_DURATION_MS = 3 * MINUTE_MS;

export const selectHiddenSeriesIds = (state: RootState): string[] => state.graphs.hiddenSeriesIds;

/** The samples that the graphs draw and the export writes. Null until two samples exist. */
export const selectGraphWindow = createSelector(
  [selectSampleBuffer, selectGraphWindowMin],
  (buffer, windowMin) => createSampleWindow(buffer, windowMin * MINUTE_MS),
);

export const selectSparklineWindow = createSelector([selectSampleBuffer], buffer =>
  createSampleWindow(buffer, SPARKLINE_DURATION_MS),
);
