import { FRAME_INTERVAL_MS, STALE_TIMEOUT_MS, type LiveFrame } from '../../Models/LiveFrame';
import { decodeLiveFrame } from '../../Protocol/liveFrameCodec';
import { ProtocolError } from '../../Protocol/ProtocolError';
import type { AppStore } from '../../Stores/createAppStore';
import { framesTimedOut } from '../../Stores/Live/slice';
import { frameReceived } from '../../Stores/sessionActions';
import type { Unsubscribe } from '../MonitorTransport';
import type { BackgroundDeadline } from './BackgroundDeadline';
import { getErrorCode, isPermanentFailure } from './failureReasons';
import type { MonitorLink } from './MonitorLink';
import type { SessionClock } from './SessionClock';

/**
 * Delivers the valid live frames of one link to the store, and reports when they stop. It uses
 * notifications until they fail, are truncated or time out, and polls for the rest of the link.
 */
export class FrameStream {
  private isPolling = false;
  private pendingReadCount = 0;
  private staleTime = Infinity;
  private cancelStaleTimer?: Unsubscribe;
  private unsubscribe?: Unsubscribe;

  constructor(
    private readonly link: MonitorLink,
    private readonly store: AppStore,
    private readonly clock: SessionClock,
    private readonly backgroundDeadline: BackgroundDeadline,
  ) {}

  start(supportsNotifications: boolean): void {
    this.restartStaleTimer();
    if (supportsNotifications) {
      this.readFrame();
    } else {
      this.startPolling();
    }
  }

  /** Reads one frame at once. Returns null if the read fails or the frame is invalid. */
  async readFrame(): Promise<LiveFrame | null> {
    // On iOS, a read and a subscription of the same characteristic interfere with each other.
    this.unsubscribe?.();
    this.pendingReadCount += 1;
    try {
      return this.acceptFrame(await this.link.runOperation(transport => transport.poll()));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (isPermanentFailure(errorCode)) {
        this.link.fail(errorCode);
      }
      return null;
    } finally {
      this.pendingReadCount -= 1;
      if (this.link.isOpen() && !this.isPolling && this.pendingReadCount === 0) {
        this.subscribe();
      }
    }
  }

  /** The stale timer does not count the time for which the phone slept; session time does. */
  checkStaleness(): void {
    if (this.clock.getTime() >= this.staleTime) {
      this.handleTimeout();
    }
  }

  private subscribe(): void {
    this.unsubscribe = this.link.addCleanup(
      this.link.transport.subscribe(
        bytes => this.acceptFrame(bytes),
        () => this.startPolling(),
      ),
    );
  }

  private startPolling(): void {
    if (!this.isPolling) {
      this.isPolling = true;
      this.link.startInterval(() => this.poll(), FRAME_INTERVAL_MS);
      this.poll();
    }
  }

  private poll(): void {
    if (this.pendingReadCount === 0) {
      this.readFrame();
    }
  }

  private acceptFrame(bytes: Uint8Array): LiveFrame | null {
    this.backgroundDeadline.enforce();
    const frame = this.link.isOpen() ? this.decodeFrame(bytes) : null;
    if (frame) {
      this.restartStaleTimer();
      this.store.dispatch(frameReceived(frame));
    }
    return frame;
  }

  private decodeFrame(bytes: Uint8Array): LiveFrame | null {
    try {
      return { ...decodeLiveFrame(bytes), ts: this.clock.getTime() };
    } catch (error) {
      // A small MTU truncates notifications but not reads.
      if (error instanceof ProtocolError && error.code === 'invalidLength') {
        this.startPolling();
      }
      return null;
    }
  }

  private restartStaleTimer(): void {
    this.staleTime = this.clock.getTime() + STALE_TIMEOUT_MS;
    this.cancelStaleTimer?.();
    this.cancelStaleTimer = this.link.startTimeout(() => this.handleTimeout(), STALE_TIMEOUT_MS);
  }

  private handleTimeout(): void {
    this.store.dispatch(framesTimedOut());
    this.backgroundDeadline.enforce();
    this.startPolling();
  }
}
