import * as z from 'zod/mini';

import { GRAPH_WINDOWS_MIN } from '../../Models/AppSettings';
import { TEMPERATURE_UNITS } from '../../Models/temperature';
import type { RootState } from '../rootReducer';
import type { StoredDataKey } from '../Storage/slice';

export const STORAGE_KEY_PREFIX = 'coilwatch.';
export const STORED_FORMAT_VERSION = 1;

const VERSION_SCHEMA = z.object({ version: z.int().check(z.positive()) });

const SLICE_SCHEMAS: { [Key in StoredDataKey]: z.ZodMiniType<RootState[Key]> } = {
  knownDevices: z.object({
    devices: z.array(
      z.object({
        id: z.string(),
        displayName: z.string(),
        advertisedName: z.string(),
        serial: z.string(),
        firmware: z.string(),
        lastConnectedAt: z.iso.datetime(),
        createdAt: z.iso.datetime(),
      }),
    ),
  }),
  appSettings: z.object({
    graphWindowMin: z.literal(GRAPH_WINDOWS_MIN),
    tempUnit: z.enum(TEMPERATURE_UNITS),
  }),
};

export type ParsedSlice =
  { status: 'valid'; slice: object } | { status: 'newerVersion' } | { status: 'corrupt' };

export function serializeSlice(slice: object): string {
  return JSON.stringify({ version: STORED_FORMAT_VERSION, ...slice });
}

export function parseSlice(key: StoredDataKey, text: string): ParsedSlice {
  try {
    const json: unknown = JSON.parse(text);
    return VERSION_SCHEMA.parse(json).version > STORED_FORMAT_VERSION
      ? { status: 'newerVersion' }
      : { status: 'valid', slice: SLICE_SCHEMAS[key].parse(json) };
  } catch {
    return { status: 'corrupt' };
  }
}
