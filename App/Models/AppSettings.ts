import type { TemperatureUnit } from './temperature';

export const GRAPH_WINDOWS_MIN = [1, 5, 15, 60] as const;
export type GraphWindowMin = (typeof GRAPH_WINDOWS_MIN)[number];

export interface AppSettings {
  graphWindowMin: GraphWindowMin;
  tempUnit: TemperatureUnit;
}

export const DEFAULT_APP_SETTINGS: AppSettings = { graphWindowMin: 5, tempUnit: 'C' };
