import { findHottestChannel, type ChannelTemperature, type LiveValues } from '../LiveFrame';

/** Returns the reading that feeds an output, or null if its source has no valid reading. */
export function findSourceChannel(
  source: number | 'max' | null,
  { channels }: LiveValues,
  channelsEnabled: boolean[],
): ChannelTemperature | null {
  const candidates = channels.filter(({ index }) => source === 'max' || index === source);
  return findHottestChannel(candidates, channelsEnabled);
}
