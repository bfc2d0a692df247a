import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_APP_SETTINGS, type GraphWindowMin } from '../../Models/AppSettings';
import type { TemperatureUnit } from '../../Models/temperature';

const slice = createSlice({
  name: 'appSettings',
  initialState: DEFAULT_APP_SETTINGS,
  reducers: {
    tempUnitChanged(state, action: PayloadAction<TemperatureUnit>) {
      state.tempUnit = action.payload;
    },
    graphWindowChanged(state, action: PayloadAction<GraphWindowMin>) {
      state.graphWindowMin = action.payload;
    },
  },
});

export const { tempUnitChanged, graphWindowChanged } = slice.actions;
export const appSettingsReducer = slice.reducer;
