import { formatCount } from '../../Helpers/formatCount';
import type { ConfigSection, DeviceConfig, ModbusConfig } from '../DeviceConfig';
import { CHANNEL_COUNT } from '../LiveFrame';
import { DEFAULT_NAMES, getChannelLabel } from '../names';
import { formatSetting, UNIT_SYMBOLS, type TemperatureUnit } from '../temperature';
import { diffSection } from './diffConfig';

/** Formats the serial settings in the usual notation: "19200 8E1". */
export function formatSerialSettings({ baud, parity, stopBits }: ModbusConfig): string {
  return `${baud} 8${parity[0].toUpperCase()}${stopBits}`;
}

/** Returns one line with the main values of `section`. */
export function summarizeSection(
  section: ConfigSection,
  { thresholds, thermocouples, outputs, fansHeater, modbus, names }: DeviceConfig,
  unit: TemperatureUnit,
): string {
  switch (section) {
    case 'thresholds': {
      const [fan, alarm, trip] = [thresholds.fanOnC, thresholds.alarmC, thresholds.tripC].map(
        valueC => formatSetting(valueC, unit),
      );
      return `Fan ${fan} · Alarm ${alarm} · Trip ${trip} ${UNIT_SYMBOLS[unit]}`;
    }
    case 'thermocouples': {
      const enabledCount = thermocouples.channelsEnabled.filter(Boolean).length;
      return `Type ${thermocouples.tcType} · ${enabledCount} of ${CHANNEL_COUNT} channels`;
    }
    case 'outputs': {
      const { sourceChannel } = outputs.analogOut;
      const source =
        sourceChannel === 'max' ? 'hottest channel' : getChannelLabel(names, sourceChannel);
      const spareCount = outputs.spareOutputs.filter(spare => spare.source !== 'none').length;
      const spares = spareCount === 0 ? '' : ` · ${formatCount(spareCount, 'spare')}`;
      return `4–20 mA follows ${source}${spares}`;
    }
    case 'fansHeater': {
      const { banks, exerciseHours } = fansHeater.fan;
      const exercise = exerciseHours === 0 ? 'exercise off' : `exercise every ${exerciseHours} h`;
      return `${formatCount(banks, 'bank')} · ${exercise}`;
    }
    case 'modbus':
      return `Address ${modbus.address} · ${formatSerialSettings(modbus)}`;
    case 'names': {
      const customCount = diffSection('names', DEFAULT_NAMES, names, unit).length;
      return customCount === 0 ? 'Default names' : formatCount(customCount, 'custom name');
    }
  }
}
