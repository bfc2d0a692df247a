import { createChannelOver, createConfig } from '../../../dev/testing/config/createConfig';
import { CONFIG_SECTIONS } from '../DeviceConfig';
import { SECTION_SETTINGS } from './configSettings';
import { compareSection, diffConfig } from './diffConfig';

function listLeafPaths(value, prefix = '') {
  return Object.entries(value).flatMap(([key, child]) =>
    child !== null && typeof child === 'object'
      ? listLeafPaths(child, `${prefix}${key}.`)
      : `${prefix}${key}`,
  );
}

function describeChanges(changes, unit = 'C') {
  return diffConfig(createConfig(), createConfig(changes), unit).map(
    ({ label, oldText, newText }) => `${label}: ${oldText} > ${newText}`,
  );
}

it.each(CONFIG_SECTIONS)('has a setting for every value of %s', section => {
  const paths = SECTION_SETTINGS[section].map(({ path }) => path);
  expect(paths.sort()).toEqual(listLeafPaths(createConfig()[section]).sort());
});

it('has a unique label for every setting', () => {
  const labels = Object.values(SECTION_SETTINGS).flatMap(settings =>
    settings.map(({ label }) => label),
  );
  expect(new Set(labels).size).toBe(labels.length);
});

it.each([
  [{ 'thresholds.heaterOnC': -5.5 }, 'Heater on: 5 °C > −5.5 °C'],
  [{ 'thermocouples.channelsEnabled.6': true }, 'Channel 7: Disabled > Enabled'],
  [{ 'outputs.analogOut.sourceChannel': 2 }, '4–20 mA source: Hottest channel > Ch 2'],
  [{ 'fansHeater.fan.currentFaultHighA': 8.5 }, 'Fan high limit: 8 A > 8.5 A'],
  [{ 'modbus.address': 247 }, 'Modbus address: 1 > 247'],
  [{ 'names.relays.spare1': 'Horn' }, 'Spare 1 name: Spare 1 > Horn'],
])('describes %j', (changes, expected) => {
  expect(describeChanges(changes)).toEqual([expected]);
});

it('describes a set point and a deadband in °F', () => {
  expect(describeChanges({ 'thresholds.tripC': 100, 'thresholds.tripDb': 10 }, 'F')).toEqual([
    'Trip: 230 °F > 212 °F',
    'Trip deadband: 9 °F > 18 °F',
  ]);
});

it('shows a dash for a setting that did not apply before', () => {
  expect(describeChanges({ 'outputs.spareOutputs.0': createChannelOver(2, 90) })).toContain(
    'Spare 1 set point: — > 90 °C',
  );
});

it('omits from a comparison the settings that apply on neither side', () => {
  const { outputs } = createConfig();
  const labels = compareSection('outputs', outputs, outputs, 'C').map(({ label }) => label);
  expect(labels).not.toContain('Spare 1 channel');
});
