import type { GattOperation } from './linkFaults';

export interface MonitorCounters {
  /** Config writes that reached the monitor, applied or not. */
  writeCount: number;
  /** GATT operations that reached the monitor. Subscriptions are counted separately. */
  operationCount: number;
  countsByOperation: Record<GattOperation, number>;
  linkCount: number;
  activeLinkCount: number;
  subscriptionCount: number;
  activeSubscriptionCount: number;
  notificationCount: number;
}

export function createCounters(): MonitorCounters {
  return {
    writeCount: 0,
    operationCount: 0,
    countsByOperation: {
      discover: 0,
      readDeviceInfo: 0,
      readConfig: 0,
      writeBlock: 0,
      poll: 0,
      readRssi: 0,
      resetPeaks: 0,
    },
    linkCount: 0,
    activeLinkCount: 0,
    subscriptionCount: 0,
    activeSubscriptionCount: 0,
    notificationCount: 0,
  };
}

export function countOperation(counters: MonitorCounters, operation: GattOperation): void {
  counters.operationCount += 1;
  counters.countsByOperation[operation] += 1;
  counters.writeCount = counters.countsByOperation.writeBlock;
}
