import { parseHex } from '../../dev/testing/protocolSamples';
import { encodeResetPeaks } from './resetPeaksCodec';

test('encodes to the byte vector', () => {
  expect(encodeResetPeaks()).toEqual(parseHex('20 be98'));
});
