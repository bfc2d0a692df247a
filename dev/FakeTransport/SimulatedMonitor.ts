import type { ConfigSection, DeviceConfig } from '../../App/Models/DeviceConfig';
import type { ChannelFault, LiveValues } from '../../App/Models/LiveFrame';
import { PROTOCOL_VERSION, type DeviceIdentity } from '../../App/Protocol/deviceInfoCodec';
import type { Unsubscribe } from '../../App/Services/MonitorTransport';
import { NORMAL_CONDITIONS, type Conditions } from './Conditions';
import { ControlLoop, type ControlInputs } from './ControlLoop';
import { DEFAULT_CONFIG } from './defaultConfig';
import {
  DEFAULT_FLAGS,
  FailureSchedule,
  type MonitorFlags,
  type OperationFailure,
} from './linkFaults';
import { createCounters } from './MonitorCounters';

export interface MonitorOptions extends Partial<DeviceIdentity> {
  id?: string;
  name?: string | null;
  rssi?: number | null;
  protocolVersion?: number;
  /** Sections that differ from `DEFAULT_CONFIG`. */
  config?: Partial<DeviceConfig>;
  /** Opens channel 3 for 20 s every 2 minutes. Off by default. */
  hasPeriodicOpenFault?: boolean;
  /** Replaces the load cycle from the start, by channel number, so that it sets no peak. */
  fixedTemperaturesC?: Conditions['fixedTemperaturesC'];
  flags?: Partial<MonitorFlags>;
}

/** One monitor and the controls that act on it. `SimulatedLink` serves it to a phone. */
export class SimulatedMonitor {
  readonly id: string;
  /** The advertised name. */
  name: string | null;
  rssi: number | null;
  identity: DeviceIdentity;
  protocolVersion: number;
  readonly flags: MonitorFlags;
  readonly counters = createCounters();
  readonly failures = new FailureSchedule();

  private readonly initialInputs: ControlInputs;
  private readonly dropListeners = new Set<() => void>();
  private controlLoop: ControlLoop;
  private hasPower = true;

  constructor({
    id = 'C4:7F:51:0A:20:41',
    model = 'SIM8',
    serial = 'SIM8-20417',
    firmware = '2.1.0',
    name = serial,
    rssi = -58,
    protocolVersion = PROTOCOL_VERSION,
    config,
    hasPeriodicOpenFault = false,
    fixedTemperaturesC = {},
    flags,
  }: MonitorOptions = {}) {
    this.id = id;
    this.name = name;
    this.rssi = rssi;
    this.identity = { model, serial, firmware };
    this.protocolVersion = protocolVersion;
    this.flags = { ...DEFAULT_FLAGS, ...flags };
    this.initialInputs = {
      config: { ...DEFAULT_CONFIG, ...config },
      conditions: { ...NORMAL_CONDITIONS, hasPeriodicOpenFault, fixedTemperaturesC },
    };
    this.controlLoop = new ControlLoop(this.initialInputs);
  }

  get config(): DeviceConfig {
    return this.controlLoop.getInputs().config;
  }

  get conditions(): Conditions {
    return this.controlLoop.getInputs().conditions;
  }

  get isPowered(): boolean {
    return this.hasPower;
  }

  /** A monitor accepts one link and stops advertising while it has it. */
  get isAdvertising(): boolean {
    return this.hasPower && !this.flags.isHeldByAnotherPhone && this.counters.activeLinkCount === 0;
  }

  getElapsedMs(): number {
    return this.controlLoop.getElapsedMs();
  }

  readValues(): LiveValues {
    return this.controlLoop.readValues();
  }

  resetPeaks(): void {
    this.controlLoop.resetPeaks();
  }

  /** Stores a section without counting a write, as another client would over Modbus. */
  setSection<Section extends ConfigSection>(section: Section, value: DeviceConfig[Section]): void {
    this.controlLoop.updateInputs({ config: { ...this.config, [section]: value } });
  }

  setConditions(changes: Partial<Conditions>): void {
    this.controlLoop.updateInputs({ conditions: { ...this.conditions, ...changes } });
  }

  /** Null gives "no reading"; undefined returns the channel to the load cycle. */
  setChannelTemperature(channelNumber: number, tempC: number | null | undefined): void {
    const { fixedTemperaturesC } = this.conditions;
    this.setConditions({ fixedTemperaturesC: { ...fixedTemperaturesC, [channelNumber]: tempC } });
  }

  setChannelFault(channelNumber: number, fault: ChannelFault): void {
    const injectedFault = fault === 'none' ? undefined : fault;
    const { channelFaults } = this.conditions;
    this.setConditions({ channelFaults: { ...channelFaults, [channelNumber]: injectedFault } });
  }

  /** Restores the settings and conditions given at construction; clears peaks and elapsed time. */
  restart(): void {
    this.controlLoop = new ControlLoop(this.initialInputs);
  }

  /** Settings and peaks survive a power cycle. */
  powerOff(): void {
    this.hasPower = false;
    this.dropLink();
  }

  powerOn(): void {
    this.hasPower = true;
  }

  dropLink(): void {
    [...this.dropListeners].forEach(listener => listener());
  }

  failOperation(failure: OperationFailure): void {
    this.failures.add(failure);
  }

  addDropListener(listener: () => void): Unsubscribe {
    this.dropListeners.add(listener);
    return () => this.dropListeners.delete(listener);
  }
}
