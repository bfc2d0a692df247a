import { hasSampleHistory, type SampleBuffer } from '../../Models/Samples/SampleBuffer';
import type { RootState } from '../rootReducer';

export const selectSampleBuffer = (state: RootState): SampleBuffer => state.samples.buffer;

export const selectHasSampleHistory = (state: RootState): boolean =>
  hasSampleHistory(state.samples.buffer);
