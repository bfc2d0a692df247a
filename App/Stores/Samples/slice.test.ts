import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import { createFrame, enableChannels } from '../../../dev/testing/graphs/createSamples';
import { getSampleTemperature } from '../../Models/Samples/Sample';
import {
  frameReceived,
  sectionRead,
  sessionEnded,
  sessionResumed,
  sessionStarted,
} from '../sessionActions';
import { samplesReducer } from './slice';

const start = sessionStarted({ config: DEFAULT_CONFIG });
const receiveFrame = elapsedMs => frameReceived(createFrame(elapsedMs, 50));
const onlyChannel7 = { tcType: 'K', channelsEnabled: enableChannels(7) };

function listChannel7Values(...actions) {
  const { buffer } = [start, ...actions].reduce(samplesReducer, undefined);
  return buffer.blocks.flat().map(sample => getSampleTemperature(sample, 7));
}

test('a disabled channel has no value, even if the frame has one', () => {
  expect(listChannel7Values(receiveFrame(0))).toEqual([null]);
});

test('a channel has values from the time it is enabled', () => {
  const enable = sectionRead({ section: 'thermocouples', value: onlyChannel7 });
  expect(listChannel7Values(receiveFrame(0), enable, receiveFrame(2000))).toEqual([null, 50]);
});

test('a reconnect keeps the samples and applies the settings that it read', () => {
  const resume = sessionResumed({ config: { ...DEFAULT_CONFIG, thermocouples: onlyChannel7 } });
  expect(listChannel7Values(receiveFrame(0), resume, receiveFrame(40_000))).toEqual([null, 50]);
});

test.each([
  ['the end of the session', sessionEnded()],
  ['the start of another session', start],
])('%s clears the samples', (_description, boundary) => {
  expect(listChannel7Values(receiveFrame(0), boundary)).toEqual([]);
});
