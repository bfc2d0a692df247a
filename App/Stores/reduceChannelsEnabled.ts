import type { UnknownAction } from '@reduxjs/toolkit';

import { sectionRead, sessionResumed, sessionStarted } from './sessionActions';

/**
 * Follows the monitor's channel switches, for the slices that need them with each frame. A reducer
 * cannot read the Config slice.
 */
export function reduceChannelsEnabled(
  channelsEnabled: boolean[],
  action: UnknownAction,
): boolean[] {
  if (sessionStarted.match(action) || sessionResumed.match(action)) {
    return action.payload.config.thermocouples.channelsEnabled;
  }
  if (sectionRead.match(action) && action.payload.section === 'thermocouples') {
    return action.payload.value.channelsEnabled;
  }
  return channelsEnabled;
}
