import type { UnknownAction } from '@reduxjs/toolkit';

import { createSample } from '../../Models/Samples/Sample';
import {
  appendSample,
  EMPTY_SAMPLE_BUFFER,
  type SampleBuffer,
} from '../../Models/Samples/SampleBuffer';
import { reduceChannelsEnabled } from '../reduceChannelsEnabled';
import { frameReceived, isSessionBoundary } from '../sessionActions';

interface SamplesState {
  buffer: SampleBuffer;
  /** The monitor's current setting, which each new sample records. */
  channelsEnabled: boolean[];
}

const initialState: SamplesState = { buffer: EMPTY_SAMPLE_BUFFER, channelsEnabled: [] };

/** A plain reducer: the buffer is immutable already, and Immer would visit each of its blocks. */
export function samplesReducer(state = initialState, action: UnknownAction): SamplesState {
  if (frameReceived.match(action)) {
    const sample = createSample(action.payload, state.channelsEnabled);
    return { ...state, buffer: appendSample(state.buffer, sample) };
  }
  const base = isSessionBoundary(action) ? initialState : state;
  const channelsEnabled = reduceChannelsEnabled(base.channelsEnabled, action);
  return channelsEnabled === base.channelsEnabled ? base : { ...base, channelsEnabled };
}
