import fc from 'fast-check';

import {
  BAUD_RATES,
  FAN_BANK_COUNTS,
  PARITIES,
  STOP_BIT_COUNTS,
  THERMOCOUPLE_TYPES,
} from '../../App/Models/DeviceConfig';
import { CHANNEL_COUNT, CHANNEL_NUMBERS, RELAY_IDS } from '../../App/Models/LiveFrame';
import { computeChecksum } from '../../App/Protocol/messageFormat';

/** Parses hexadecimal digits; whitespace is ignored. */
export function parseHex(hex: string): Uint8Array {
  return new Uint8Array(Buffer.from(hex.replace(/\s/g, ''), 'hex'));
}

/** Returns a copy of the message with `values` at `offset` and a correct checksum. */
export function patchMessage(bytes: Uint8Array, offset: number, values: number[]): Uint8Array {
  const patched = Buffer.from(bytes);
  patched.set(values, offset);
  patched.writeUInt16LE(computeChecksum(patched.subarray(0, -2)), patched.length - 2);
  return new Uint8Array(patched);
}

/** For `toThrow`. */
export function matchProtocolError(code = expect.any(String)) {
  return expect.objectContaining({ name: 'ProtocolError', code });
}

const createTenths = (min, max) => fc.integer({ min, max }).map(tenths => tenths / 10);
const createRecord = model => fc.record(model, { noNullPrototype: true });
const createChannelList = item =>
  fc.array(item, { minLength: CHANNEL_COUNT, maxLength: CHANNEL_COUNT });

const temperature = createTenths(-0x7fff, 0x7fff);
const current = createTenths(0, 0xffff);
const currentLimits = { currentFaultLowA: current, currentFaultHighA: current };
const channelNumber = fc.constantFrom(...CHANNEL_NUMBERS);
const name = fc.string({ minLength: 1, maxLength: 16 }).filter(text => text.trim() !== '');
const spareOutput = fc.oneof(
  fc
    .constantFrom('none', 'alarm', 'trip', 'fault')
    .map(source => ({ source, channel: null, setpointC: null })),
  createRecord({
    source: fc.constant('channelOver'),
    channel: channelNumber,
    setpointC: temperature,
  }),
);

/** By section, the values that a block can hold: all valid ones, and many that break a rule. */
export const REPRESENTABLE_SECTIONS = {
  thresholds: createRecord({
    alarmC: temperature,
    tripC: temperature,
    fanOnC: temperature,
    heaterOnC: temperature,
    alarmDb: temperature,
    tripDb: temperature,
    fanDb: temperature,
    heaterDb: temperature,
  }),
  thermocouples: createRecord({
    tcType: fc.constantFrom(...THERMOCOUPLE_TYPES),
    channelsEnabled: createChannelList(fc.boolean()),
  }),
  outputs: createRecord({
    spareOutputs: fc.tuple(spareOutput, spareOutput),
    analogOut: createRecord({
      sourceChannel: fc.oneof(fc.constant('max'), channelNumber),
      minC: temperature,
      maxC: temperature,
    }),
  }),
  fansHeater: createRecord({
    fan: createRecord({
      banks: fc.constantFrom(...FAN_BANK_COUNTS),
      exerciseHours: fc.nat(0xffff),
      ...currentLimits,
    }),
    heater: createRecord(currentLimits),
  }),
  modbus: createRecord({
    address: fc.nat(0xff),
    baud: fc.constantFrom(...BAUD_RATES),
    parity: fc.constantFrom(...PARITIES),
    stopBits: fc.constantFrom(...STOP_BIT_COUNTS),
  }),
  names: createRecord({
    channels: createChannelList(name),
    relays: createRecord(Object.fromEntries(RELAY_IDS.map(relayId => [relayId, name]))),
  }),
};
