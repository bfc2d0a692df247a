import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import xor from 'lodash/xor';

import { isSessionBoundary } from '../sessionActions';

interface GraphsState {
  hiddenSeriesIds: string[];
}

const initialState: GraphsState = { hiddenSeriesIds: [] };

const slice = createSlice({
  name: 'graphs',
  initialState,
  reducers: {
    seriesToggled(state, action: PayloadAction<string>) {
      state.hiddenSeriesIds = xor(state.hiddenSeriesIds, [action.payload]);
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionBoundary, () => initialState),
});

export const { seriesToggled } = slice.actions;
export const graphsReducer = slice.reducer;
