import type { GraphWindowMin } from '../../Models/AppSettings';
import type { TemperatureUnit } from '../../Models/temperature';
import type { RootState } from '../rootReducer';

export const selectTempUnit = (state: RootState): TemperatureUnit => state.appSettings.tempUnit;

export const selectGraphWindowMin = (state: RootState): GraphWindowMin =>
  state.appSettings.graphWindowMin;
