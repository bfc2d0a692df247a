import {
  CHANNEL_NUMBERS,
  FRAME_INTERVAL_MS,
  RELAY_IDS,
  type LiveFrame,
} from '../../../App/Models/LiveFrame';
import { createSample, type Sample } from '../../../App/Models/Samples/Sample';
import {
  appendSample,
  EMPTY_SAMPLE_BUFFER,
  MINUTE_MS,
  type SampleBuffer,
} from '../../../App/Models/Samples/SampleBuffer';
import { createSampleWindow, type SampleWindow } from '../../../App/Models/Samples/SampleWindow';

/** The start of a minute, in local time. */
export const FIRST_TS = new Date(2026, 2, 12, 14, 5).getTime();

export function enableChannels(...channelNumbers: number[]): boolean[] {
  return CHANNEL_NUMBERS.map(channelNumber => channelNumbers.includes(channelNumber));
}

/** Every channel reads `tempC`. */
export function createFrame(elapsedMs: number, tempC: number | null = 50): LiveFrame {
  return {
    ts: FIRST_TS + elapsedMs,
    channels: CHANNEL_NUMBERS.map(index => ({ index, tempC, peakC: tempC, fault: 'none' })),
    fanCurrentA: 4.8,
    heaterCurrentA: 0,
    boardTempC: 38.2,
    relays: Object.fromEntries(RELAY_IDS.map(id => [id, id === 'fan1'])) as LiveFrame['relays'],
    fanFaults: [],
    alerts: [],
  };
}

export function createTestSample(
  elapsedMs: number,
  tempC: number | null = 50,
  enabledChannels = [1],
): Sample {
  return createSample(createFrame(elapsedMs, tempC), enableChannels(...enabledChannels));
}

export function createSteadySamples(durationMs: number, intervalMs = FRAME_INTERVAL_MS): Sample[] {
  return Array.from({ length: durationMs / intervalMs }, (_, index) =>
    createTestSample(index * intervalMs),
  );
}

export function createBuffer(samples: Sample[]): SampleBuffer {
  return samples.reduce(appendSample, EMPTY_SAMPLE_BUFFER);
}

export function createWindow(samples: Sample[], durationMs = 60 * MINUTE_MS): SampleWindow {
  return createSampleWindow(createBuffer(samples), durationMs)!;
}
