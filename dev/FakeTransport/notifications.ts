import { encodeLiveFrame } from '../../App/Protocol/liveFrameCodec';
import { TransportError, type Unsubscribe } from '../../App/Services/MonitorTransport';
import { OPERATION_LATENCY_MS } from './latencies';
import type { SimulatedMonitor } from './SimulatedMonitor';

const DEFAULT_MTU_PAYLOAD_BYTE_COUNT = 20;

/**
 * Sends one frame on subscription, then one at each multiple of the notification interval on the
 * monitor's own clock. The returned function must be called once, also after `onError`.
 */
export function startNotifications(
  monitor: SimulatedMonitor,
  onFrame: (bytes: Uint8Array) => void,
  onError: (error: TransportError) => void,
): Unsubscribe {
  const { flags, counters } = monitor;

  function sendFrame(): void {
    // Scheduled first, so that `onFrame` can cancel it by unsubscribing.
    const intervalMs = flags.notificationIntervalMs;
    timer = setTimeout(sendFrame, intervalMs - (monitor.getElapsedMs() % intervalMs));
    if (flags.hasStalledFrames || flags.hasSilentNotifications) {
      return;
    }
    const bytes = encodeLiveFrame(monitor.readValues());
    counters.notificationCount += 1;
    onFrame(
      flags.hasTruncatedNotifications ? bytes.slice(0, DEFAULT_MTU_PAYLOAD_BYTE_COUNT) : bytes,
    );
  }

  function enableNotifications(): void {
    if (flags.isPollOnly || flags.hasFailingSubscription) {
      onError(new TransportError('notificationsFailed', `${monitor.id} refused notifications.`));
    } else {
      sendFrame();
    }
  }

  let timer = setTimeout(enableNotifications, OPERATION_LATENCY_MS);
  counters.subscriptionCount += 1;
  counters.activeSubscriptionCount += 1;
  return () => {
    clearTimeout(timer);
    counters.activeSubscriptionCount -= 1;
  };
}
