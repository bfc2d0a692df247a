import type { UnknownAction } from '@reduxjs/toolkit';

import { createSample } from '../../Models/Samples/Sample';
import {
  appendSample,
  EMPTY_SAMPLE_BUFFER,
  type SampleBuffer,
} from '../../Models/Samples/SampleBuffer';
import {
  frameReceived,
  sectionRead,
  sessionEnded,
  sessionResumed,
  sessionStarted,
} from '../sessionActions';

interface SamplesState {
  buffer: SampleBuffer;
  /** The monitor's current setting, which each new sample records. */
  channelsEnabled: readonly boolean[];
}

const initialState: SamplesState = { buffer: EMPTY_SAMPLE_BUFFER, channelsEnabled: [] };

/** A plain reducer: the buffer is immutable already, and Immer would visit each of its blocks. */
export function samplesReducer(state = initialState, action: UnknownAction): SamplesState {
  if (frameReceived.match(action)) {
    const sample = createSample(action.payload, state.channelsEnabled);
    return { ...state, buffer: appendSample(state.buffer, sample) };
  }
  if (sectionRead.match(action) && action.payload.section === 'thermocouples') {
    return { ...state, channelsEnabled: action.payload.value.channelsEnabled };
  }
  if (sessionResumed.match(action)) {
    return { ...state, channelsEnabled: action.payload.config.thermocouples.channelsEnabled };
  }
  if (sessionStarted.match(action)) {
    const { channelsEnabled } = action.payload.config.thermocouples;
    return { ...initialState, channelsEnabled };
  }
  return sessionEnded.match(action) ? initialState : state;
}
