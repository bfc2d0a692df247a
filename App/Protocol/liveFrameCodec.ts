import times from 'lodash/times';
import uniq from 'lodash/uniq';

import {
  CHANNEL_COUNT,
  CHANNEL_FAULTS,
  CHANNEL_NUMBERS,
  RELAY_IDS,
  type ChannelReading,
  type DeviceAlert,
  type FanFault,
  type LiveValues,
} from '../Models/LiveFrame';
import { describeAlertCode } from './alertCodes';
import type { MessageFormat } from './messageFormat';
import { MessageReader } from './MessageReader';
import { MessageWriter } from './MessageWriter';
import { createRelayRecord } from './relayRecord';

const FORMAT: MessageFormat = { name: 'Live frame', type: 0x02, byteCount: 60 };
const FAN_BANKS = [1, 2];
const FAN_STATES = ['none', 'overCurrent', 'underCurrent'] as const;
const ALERT_SLOT_COUNT = 8;
const EMPTY_ALERT_SLOT = 0;

export function decodeLiveFrame(bytes: Uint8Array): LiveValues {
  const reader = new MessageReader(FORMAT, bytes);
  return {
    channels: CHANNEL_NUMBERS.map(index => readChannel(reader, index)),
    fanCurrentA: reader.readCurrent(),
    heaterCurrentA: reader.readCurrent(),
    boardTempC: reader.readOptionalTemperature(),
    relays: createRelayRecord(reader.readFlags('relays', RELAY_IDS.length)),
    fanFaults: readFanFaults(reader),
    alerts: readAlerts(reader),
  };
}

export function encodeLiveFrame(values: LiveValues): Uint8Array {
  const writer = new MessageWriter(FORMAT);
  const { channels } = values;
  writer.assertRepresentable('channel count', channels.length, channels.length === CHANNEL_COUNT);
  for (const channel of channels) {
    writer.writeOptionalTemperature('tempC', channel.tempC);
    writer.writeOptionalTemperature('peakC', channel.peakC);
    writer.writeEnum('fault', CHANNEL_FAULTS, channel.fault);
  }
  writer.writeCurrent('fanCurrentA', values.fanCurrentA);
  writer.writeCurrent('heaterCurrentA', values.heaterCurrentA);
  writer.writeOptionalTemperature('boardTempC', values.boardTempC);
  const relayStates = RELAY_IDS.map(relayId => values.relays[relayId]);
  writer.writeFlags('relays', RELAY_IDS.length, relayStates);
  writeFanFaults(writer, values.fanFaults);
  writeAlerts(writer, values.alerts);
  return writer.toBytes();
}

function readChannel(reader: MessageReader, index: number): ChannelReading {
  const tempC = reader.readOptionalTemperature();
  const peakC = reader.readOptionalTemperature();
  const fault = reader.readEnum('fault', CHANNEL_FAULTS);
  // The temperature field of a faulted sensor is not a measurement, whatever it holds.
  return { index, tempC: fault === 'none' ? tempC : null, peakC, fault };
}

function readFanFaults(reader: MessageReader): FanFault[] {
  return FAN_BANKS.flatMap(bank => {
    const type = reader.readEnum('fan state', FAN_STATES);
    return type === 'none' ? [] : [{ bank, type }];
  });
}

function writeFanFaults(writer: MessageWriter, fanFaults: FanFault[]): void {
  const banks = fanFaults.map(fault => fault.bank);
  const isOneFaultPerBank = FAN_BANKS.filter(bank => banks.includes(bank)).length === banks.length;
  writer.assertRepresentable('fan fault banks', banks, isOneFaultPerBank);
  for (const bank of FAN_BANKS) {
    const type = fanFaults.find(fault => fault.bank === bank)?.type ?? 'none';
    writer.writeEnum('fan state', FAN_STATES, type);
  }
}

function readAlerts(reader: MessageReader): DeviceAlert[] {
  const codes = times(ALERT_SLOT_COUNT, () => reader.readUint8());
  return uniq(codes)
    .filter(code => code !== EMPTY_ALERT_SLOT)
    .map(describeAlertCode);
}

function writeAlerts(writer: MessageWriter, alerts: DeviceAlert[]): void {
  const codes = alerts.map(alert => alert.code);
  const fitsSlots = codes.length <= ALERT_SLOT_COUNT && !codes.includes(EMPTY_ALERT_SLOT);
  writer.assertRepresentable('alert codes', codes, fitsSlots);
  for (let slotIndex = 0; slotIndex < ALERT_SLOT_COUNT; slotIndex++) {
    writer.writeUint8('alert code', codes[slotIndex] ?? EMPTY_ALERT_SLOT);
  }
}
