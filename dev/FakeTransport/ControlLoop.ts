import clamp from 'lodash/clamp';
import union from 'lodash/union';

import type { DeviceConfig } from '../../App/Models/DeviceConfig';
import {
  CHANNEL_NUMBERS,
  findHottestChannel,
  type ChannelReading,
  type LiveValues,
} from '../../App/Models/LiveFrame';
import { describeAlertCode } from '../../App/Protocol/alertCodes';
import { getChannelFault, type Conditions } from './Conditions';
import { isFanExerciseRunning, measureFans, measureHeater } from './loadCircuits';
import { evaluateSpareOutput, evaluateThresholds, INITIAL_THRESHOLD_STATES } from './relayLogic';
import {
  computeBoardTemperature,
  computeChannelTemperature,
  LOAD_CYCLE_MS,
} from './temperatureModel';

const STEP_MS = 1_000;
const OVERHEAT_RAMP_MS = 60_000;

/** Older steps are skipped after a long pause; the load cycle only repeats them. */
const MAX_CATCH_UP_MS = 2 * LOAD_CYCLE_MS;

export interface ControlInputs {
  config: DeviceConfig;
  conditions: Conditions;
}

/**
 * The monitor's measurement and relay loop. It has no timer: each call first runs the one-second
 * steps that have elapsed, so the values do not depend on how often they are read.
 */
export class ControlLoop {
  private clockMs = Date.now();
  private elapsedMs = 0;
  private stepTimeMs = 0;
  private overheatFraction = 0;
  private thresholdStates = INITIAL_THRESHOLD_STATES;
  private channels: ChannelReading[] = [];

  constructor(private inputs: ControlInputs) {
    this.measureChannels();
  }

  /** Time since construction. Setting the system clock back does not reduce it. */
  getElapsedMs(): number {
    const nowMs = Date.now();
    this.elapsedMs += Math.max(0, nowMs - this.clockMs);
    this.clockMs = nowMs;
    return this.elapsedMs;
  }

  getInputs(): ControlInputs {
    return this.inputs;
  }

  /** The relays respond at once, not at the next step. */
  updateInputs(changes: Partial<ControlInputs>): void {
    this.runElapsedSteps();
    this.inputs = { ...this.inputs, ...changes };
    this.measureChannels();
  }

  resetPeaks(): void {
    this.runElapsedSteps();
    this.channels = this.channels.map(channel => ({ ...channel, peakC: channel.tempC }));
  }

  readValues(): LiveValues {
    this.runElapsedSteps();
    const { channels, thresholdStates, stepTimeMs } = this;
    const { config, conditions } = this.inputs;
    const { fan, heater } = config.fansHeater;

    const areFansOn = thresholdStates.fan || isFanExerciseRunning(fan.exerciseHours, stepTimeMs);
    const fanCircuit = measureFans(fan, areFansOn, conditions.fanFaults);
    const heaterCircuit = measureHeater(heater, thresholdStates.heater);
    const alertCodes = union(heaterCircuit.alertCodes, conditions.alertCodes);
    const hasFault =
      channels.some(channel => channel.fault !== 'none') ||
      fanCircuit.faults.length > 0 ||
      alertCodes.length > 0;
    const [spare1, spare2] = config.outputs.spareOutputs.map(output =>
      evaluateSpareOutput(output, { thresholdStates, channels, hasFault }),
    );

    return {
      channels,
      fanCurrentA: fanCircuit.currentA,
      heaterCurrentA: heaterCircuit.currentA,
      boardTempC: computeBoardTemperature(stepTimeMs, this.overheatFraction),
      relays: {
        alarm: thresholdStates.alarm,
        trip: thresholdStates.trip,
        fan1: areFansOn,
        fan2: areFansOn && fan.banks === 2,
        heater: thresholdStates.heater,
        spare1,
        spare2,
      },
      fanFaults: fanCircuit.faults,
      alerts: alertCodes.map(describeAlertCode),
    };
  }

  private runElapsedSteps(): void {
    const lastStepTimeMs = Math.floor(this.getElapsedMs() / STEP_MS) * STEP_MS;
    const overheatChange =
      (this.inputs.conditions.isOverheating ? 1 : -1) * (STEP_MS / OVERHEAT_RAMP_MS);
    this.stepTimeMs = Math.max(this.stepTimeMs, lastStepTimeMs - MAX_CATCH_UP_MS);
    while (this.stepTimeMs < lastStepTimeMs) {
      this.stepTimeMs += STEP_MS;
      this.overheatFraction = clamp(this.overheatFraction + overheatChange, 0, 1);
      this.measureChannels();
    }
  }

  private measureChannels(): void {
    const { thresholds, thermocouples } = this.inputs.config;
    this.channels = CHANNEL_NUMBERS.map(index =>
      thermocouples.channelsEnabled[index - 1]
        ? this.measureChannel(index)
        : { index, tempC: null, peakC: null, fault: 'none' },
    );
    const hottestC =
      findHottestChannel(this.channels, thermocouples.channelsEnabled)?.tempC ?? null;
    this.thresholdStates = evaluateThresholds(this.thresholdStates, hottestC, thresholds);
  }

  private measureChannel(index: number): ChannelReading {
    const fault = getChannelFault(this.inputs.conditions, index, this.stepTimeMs);
    const tempC = fault === 'none' ? this.readSensor(index) : null;
    const previousPeakC = this.channels[index - 1]?.peakC ?? null;
    const peakC = tempC === null ? previousPeakC : Math.max(tempC, previousPeakC ?? tempC);
    return { index, tempC, peakC, fault };
  }

  private readSensor(index: number): number | null {
    const fixedC = this.inputs.conditions.fixedTemperaturesC[index];
    return fixedC === undefined
      ? computeChannelTemperature(index, this.stepTimeMs, this.overheatFraction)
      : fixedC;
  }
}
