import type { ChannelFault, LiveFrame } from '../LiveFrame';

/** A temperature in °C, the reason why there is none, or null for "no reading". */
export type ChannelValue = number | Exclude<ChannelFault, 'none'> | 'disabled' | null;

/** The part of a live frame that the graphs and the export use. */
export interface Sample extends Pick<
  LiveFrame,
  'ts' | 'fanCurrentA' | 'heaterCurrentA' | 'boardTempC' | 'relays'
> {
  /** Channel `n` is at index `n - 1`. */
  channelValues: readonly ChannelValue[];
}

export function createSample(frame: LiveFrame, channelsEnabled: readonly boolean[]): Sample {
  const { ts, channels, fanCurrentA, heaterCurrentA, boardTempC, relays } = frame;
  const channelValues = channels.map(({ tempC, fault }, index) => {
    if (!channelsEnabled[index]) {
      return 'disabled';
    }
    return fault === 'none' ? tempC : fault;
  });
  return { ts, channelValues, fanCurrentA, heaterCurrentA, boardTempC, relays };
}

/** Returns null if the channel was disabled, was faulted or had no reading. */
export function getSampleTemperature(sample: Sample, channelNumber: number): number | null {
  const value = sample.channelValues[channelNumber - 1];
  return typeof value === 'number' ? value : null;
}
