import { createFrame, enableChannels } from '../../../dev/testing/graphs/createSamples';
import { createSample } from './Sample';

function createChannel1Value(channelChanges, enabledChannels) {
  const frame = createFrame(0, 50);
  Object.assign(frame.channels[0], channelChanges);
  return createSample(frame, enableChannels(...enabledChannels)).channelValues[0];
}

test('a fault replaces the temperature, even if the frame has one', () => {
  expect(createChannel1Value({ fault: 'open' }, [1])).toBe('open');
});

test('a disabled channel has no fault', () => {
  expect(createChannel1Value({ fault: 'open' }, [2])).toBe('disabled');
});
