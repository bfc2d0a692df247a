import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import { CHANNEL_NUMBERS } from '../LiveFrame';
import { describeSaveOrder } from './describeSaveOrder';

function createConfig(enabledChannels, sourceChannel) {
  const channelsEnabled = CHANNEL_NUMBERS.map(channel => enabledChannels.includes(channel));
  const { outputs } = DEFAULT_CONFIG;
  return {
    ...DEFAULT_CONFIG,
    thermocouples: { tcType: 'K', channelsEnabled },
    outputs: { ...outputs, analogOut: { ...outputs.analogOut, sourceChannel } },
  };
}

describe('describeSaveOrder', () => {
  const oneChannel = createConfig([1], 1);
  const twoChannels = createConfig([1, 2], 2);

  it('says nothing when any order works', () => {
    const source = createConfig([1, 2], 1);

    expect(describeSaveOrder({ current: oneChannel, source, target: source })).toBeUndefined();
  });

  it('puts Thermocouples first when an output moves to a newly enabled channel', () => {
    expect(
      describeSaveOrder({ current: oneChannel, source: twoChannels, target: twoChannels }),
    ).toMatch(/^Save Thermocouples before Outputs/);
  });

  it('puts Outputs first when its present channel will be disabled', () => {
    expect(
      describeSaveOrder({ current: twoChannels, source: oneChannel, target: oneChannel }),
    ).toMatch(/^Save Outputs before Thermocouples/);
  });

  it('gives three steps when each section needs the other first', () => {
    const source = createConfig([2], 2);

    expect(describeSaveOrder({ current: oneChannel, source, target: source })).toMatch(
      /Switch Channel 1 back on and save Thermocouples\. Save Outputs\. Then switch Channel 1 off/,
    );
  });

  it('names the output when only Thermocouples is chosen', () => {
    const target = { ...twoChannels, thermocouples: oneChannel.thermocouples };

    expect(describeSaveOrder({ current: twoChannels, source: oneChannel, target })).toMatch(
      /^Channel 2 feeds the 4–20 mA output.*or load Outputs too\.$/,
    );
  });

  it('names the channel when only Outputs is chosen', () => {
    const target = { ...oneChannel, outputs: twoChannels.outputs };

    expect(describeSaveOrder({ current: oneChannel, source: twoChannels, target })).toMatch(
      /^Channel 2 is disabled.*or load Thermocouples too\.$/,
    );
  });

  it('leaves a rule that the source itself breaks to the form', () => {
    const source = createConfig([], 'max');
    const current = createConfig([1], 'max');

    expect(describeSaveOrder({ current, source, target: source })).toBeUndefined();
  });
});
