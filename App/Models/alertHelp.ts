import type { AlertCause } from './AlertEvent';

/** General practice, not the manufacturer's instructions. */
export interface AlertHelp {
  meaning: string;
  checks: string[];
}

export const LOCKOUT_INSTRUCTION = 'Isolate and lock out before touching wiring.';

const HELP_BY_TOPIC = {
  trip: {
    meaning: 'The monitor has operated its Trip relay, which can disconnect the transformer.',
    checks: [
      'Follow the site’s procedure for a trip.',
      'Find the hottest channel and check the load and the cooling.',
      'Check that the trip threshold was not left low after a test.',
    ],
  },
  alarm: {
    meaning: 'The monitor has operated its Alarm relay.',
    checks: [
      'Find the hottest channel and watch its trend.',
      'Check the load, the fans and the air path.',
      'Check that the alarm threshold was not left low after a test.',
    ],
  },
  open: {
    meaning: 'The thermocouple circuit is open, so this point is not being measured.',
    checks: [
      'Check that a sensor is fitted.',
      'Check the plug and terminals.',
      'Check continuity with the leads off.',
    ],
  },
  badConnection: {
    meaning: 'The thermocouple circuit is intermittent or has a high resistance.',
    checks: [
      'Look for loose or corroded terminals.',
      'Check any splices.',
      'Check whether the leads run beside power cables.',
    ],
  },
  shorted: {
    meaning: 'The thermocouple leads touch each other or ground.',
    checks: [
      'Look for pinched or burnt insulation.',
      'Look for stray strands at the terminals.',
      'Check for moisture.',
    ],
  },
  underCurrent: {
    meaning: 'The fans draw less than the low limit, so a fan may not be running.',
    checks: [
      'Check the fuse or breaker.',
      'Check the contactor and the motor plug.',
      'Check the bank count and the low limit in Configuration.',
    ],
  },
  overCurrent: {
    meaning: 'The fans draw more than the high limit, so a motor may be overloaded or stalled.',
    checks: [
      'Look for an obstruction or a worn bearing.',
      'Check the supply and the capacitor.',
      'Check the high limit in Configuration.',
    ],
  },
  heater: {
    meaning: 'The heater current is outside its limits, so the element may be open or shorted.',
    checks: [
      'Check the fuse and any series thermostat.',
      'Measure the element’s resistance.',
      'Check the heater limits in Configuration.',
    ],
  },
  monitor: {
    meaning: 'The monitor reports a problem of its own.',
    checks: [
      'Look this alert up in the monitor’s manual.',
      'Confirm the readings another way until it clears.',
    ],
  },
} satisfies Record<string, AlertHelp>;

export function getAlertHelp(cause: AlertCause): AlertHelp {
  switch (cause.kind) {
    case 'relay':
      return HELP_BY_TOPIC[cause.relayId];
    case 'channel':
      return HELP_BY_TOPIC[cause.fault];
    case 'fan':
      return HELP_BY_TOPIC[cause.type];
    case 'device':
      return HELP_BY_TOPIC[cause.source];
  }
}
