import { createConfig } from '../../../dev/testing/config/createConfig';
import { summarizeSection } from './summarizeSection';

it.each([
  ['thresholds', {}, 'Fan 70 · Alarm 95 · Trip 110 °C'],
  ['thermocouples', {}, 'Type K · 6 of 8 channels'],
  ['outputs', {}, '4–20 mA follows hottest channel'],
  [
    'outputs',
    { 'outputs.analogOut.sourceChannel': 2, 'outputs.spareOutputs.0.source': 'trip' },
    '4–20 mA follows Ch 2 · 1 spare',
  ],
  ['fansHeater', {}, '2 banks · exercise every 168 h'],
  [
    'fansHeater',
    { 'fansHeater.fan.banks': 1, 'fansHeater.fan.exerciseHours': 0 },
    '1 bank · exercise off',
  ],
  ['modbus', {}, 'Address 1 · 19200 8E1'],
  ['modbus', { 'modbus.parity': 'none', 'modbus.stopBits': 2 }, 'Address 1 · 19200 8N2'],
  ['names', {}, 'Default names'],
  ['names', { 'names.channels.0': 'Core', 'names.relays.trip': 'Breaker' }, '2 custom names'],
])('summarizes %s with %j', (section, changes, expected) => {
  expect(summarizeSection(section, createConfig(changes), 'C')).toBe(expected);
});

it('summarizes thresholds in °F', () => {
  expect(summarizeSection('thresholds', createConfig(), 'F')).toBe(
    'Fan 158 · Alarm 203 · Trip 230 °F',
  );
});
