import type { LiveFrame } from '../LiveFrame';

/** A live frame, with the channels that were enabled when it arrived. */
export interface Sample extends LiveFrame {
  channelsEnabled: readonly boolean[];
}

/** Returns null if the channel was disabled, was faulted or had no reading. */
export function getSampleTemperature(sample: Sample, channelNumber: number): number | null {
  const { tempC, fault } = sample.channels[channelNumber - 1];
  return sample.channelsEnabled[channelNumber - 1] && fault === 'none' ? tempC : null;
}
