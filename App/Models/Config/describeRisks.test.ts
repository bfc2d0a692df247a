import { SimulatedMonitor } from '../../../dev/FakeTransport';
import { createChannelOver, createConfig } from '../../../dev/testing/config/createConfig';
import { describeRisks } from './describeRisks';
import { findSaveRisks } from './SaveRisk';

const FRAME_TIME = new Date(2026, 2, 12, 14, 31, 52).getTime();

function describeSave(section, changes, { savedChanges = {}, unit = 'C' } = {}) {
  const savedConfig = createConfig({ 'names.channels.1': 'Winding B', ...savedChanges });
  const requestedConfig = createConfig({
    'names.channels.1': 'Winding B',
    ...savedChanges,
    ...changes,
  });
  const monitor = new SimulatedMonitor({
    config: savedConfig,
    fixedTemperaturesC: { 2: 83.5, 4: 60 },
  });
  const frame = { ...monitor.readValues(), ts: FRAME_TIME };
  const risks = findSaveRisks(section, savedConfig, requestedConfig, frame);
  return describeRisks({ section, savedConfig, requestedConfig, risks, frame }, unit);
}

it('warns of a trip with the reading that causes it', () => {
  expect(describeSave('thresholds', { 'thresholds.alarmC': 76, 'thresholds.tripC': 82 })).toEqual([
    {
      tone: 'critical',
      title: 'This may trip the transformer',
      message:
        'Ch 2 Winding B read 83.5 °C at 14:31:52. Saving is expected to switch on the Alarm and Trip relays.',
    },
  ]);
});

it('treats a spare that follows an active Trip as a trip', () => {
  const savedChanges = { 'thresholds.alarmC': 76, 'thresholds.tripC': 82 };
  const [warning] = describeSave(
    'outputs',
    { 'outputs.spareOutputs.0.source': 'trip' },
    { savedChanges },
  );
  expect(warning.tone).toBe('critical');
});

it('lists relays that switch on and off, with the reading of a spare’s own channel in °F', () => {
  const savedChanges = { 'outputs.spareOutputs.1': createChannelOver(4, 50) };
  const changes = {
    'outputs.spareOutputs.0': createChannelOver(4, 55),
    'outputs.spareOutputs.1': createChannelOver(4, 65),
  };
  expect(describeSave('outputs', changes, { savedChanges, unit: 'F' })[0].message).toBe(
    'Ch 4 read 140.0 °F at 14:31:52. Saving is expected to switch on the Spare 1 relay, and switch off the Spare 2 relay.',
  );
});

it('names the new thermocouple type', () => {
  const [warning] = describeSave('thermocouples', { 'thermocouples.tcType': 'J' });
  expect(warning.message).toContain('Check that the sensors are type J.');
});
