import fc from 'fast-check';

import type { DeviceConfig } from '../../../App/Models/DeviceConfig';
import { CHANNEL_NUMBERS } from '../../../App/Models/LiveFrame';
import { REPRESENTABLE_SECTIONS } from '../protocolSamples';

export const createTenths = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map(tenths => tenths / 10);

/** The set points ascend from the heater's by gaps that exceed every deadband beside them. */
const thresholds = fc
  .record({
    heaterTenths: fc.integer({ min: -400, max: 700 }),
    deadbands: fc.array(fc.integer({ min: 5, max: 200 }), { minLength: 4, maxLength: 4 }),
    margins: fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 3, maxLength: 3 }),
  })
  .map(({ heaterTenths, deadbands: [heaterDb, fanDb, alarmDb, tripDb], margins }) => {
    const fanTenths = heaterTenths + Math.max(heaterDb, fanDb) + margins[0];
    const alarmTenths = fanTenths + alarmDb + margins[1];
    return {
      heaterOnC: heaterTenths / 10,
      fanOnC: fanTenths / 10,
      alarmC: alarmTenths / 10,
      tripC: (alarmTenths + tripDb + margins[2]) / 10,
      heaterDb: heaterDb / 10,
      fanDb: fanDb / 10,
      alarmDb: alarmDb / 10,
      tripDb: tripDb / 10,
    };
  });

const createAscendingPair = (min: number, max: number, minGap: number) =>
  fc
    .tuple(createTenths(min, max), createTenths(min, max))
    .map(pair => pair.sort((left, right) => left - right))
    .filter(([low, high]) => Math.round((high - low) * 10) >= minGap * 10);

const currentLimits = createAscendingPair(0, 30, 0.1).map(([low, high]) => ({
  currentFaultLowA: low,
  currentFaultHighA: high,
}));

function createOutputs(channelsEnabled: boolean[]) {
  const channel = fc.constantFrom(...CHANNEL_NUMBERS.filter(number => channelsEnabled[number - 1]));
  const spareOutput = fc
    .tuple(
      fc.constantFrom('none', 'alarm', 'trip', 'fault', 'channelOver'),
      channel,
      createTenths(-40, 250),
    )
    .map(([source, channelNumber, setpointC]) =>
      source === 'channelOver'
        ? { source, channel: channelNumber, setpointC }
        : { source, channel: null, setpointC: null },
    );
  return fc
    .tuple(
      spareOutput,
      spareOutput,
      fc.oneof(fc.constant('max'), channel),
      createAscendingPair(-40, 250, 10),
    )
    .map(([spare1, spare2, sourceChannel, [minC, maxC]]) => ({
      spareOutputs: [spare1, spare2],
      analogOut: { sourceChannel, minC, maxC },
    }));
}

const fansHeater = fc
  .tuple(fc.constantFrom(1, 2), fc.nat(720), currentLimits, currentLimits)
  .map(([banks, exerciseHours, fanLimits, heater]) => ({
    fan: { banks, exerciseHours, ...fanLimits },
    heater,
  }));

const modbus = fc
  .tuple(REPRESENTABLE_SECTIONS.modbus, fc.integer({ min: 1, max: 247 }))
  .map(([serialSettings, address]) => ({ ...serialSettings, address }));

/** Configs that satisfy every rule, including those across sections. */
export const VALID_CONFIG = REPRESENTABLE_SECTIONS.thermocouples
  .filter(({ channelsEnabled }) => channelsEnabled.includes(true))
  .chain(thermocouples =>
    fc.record(
      {
        thresholds,
        thermocouples: fc.constant(thermocouples),
        outputs: createOutputs(thermocouples.channelsEnabled),
        fansHeater,
        modbus,
        names: REPRESENTABLE_SECTIONS.names,
      },
      { noNullPrototype: true },
    ),
  ) as fc.Arbitrary<DeviceConfig>;
