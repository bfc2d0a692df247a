import {
  MAX_RECONNECT_ATTEMPTS,
  RECONNECT_DELAYS_MS,
  type ConnectionState,
  type ConnectionTarget,
  type FailureReason,
} from '../../Models/Connection';
import type { ConfigSection, DeviceConfig } from '../../Models/DeviceConfig';
import type { PeakResetResult } from '../../Models/Records/PeakResetRecord';
import {
  selectConnectionState,
  selectConnectionTarget,
  selectHasSession,
} from '../../Stores/Connection/selectors';
import { connectionRequested, connectionStateChanged } from '../../Stores/Connection/slice';
import type { AppStore } from '../../Stores/createAppStore';
import { deviceForgotten } from '../../Stores/KnownDevices/slice';
import { selectIsStale } from '../../Stores/Live/selectors';
import { requireSessionValue } from '../../Stores/requireSessionValue';
import { sessionEnded } from '../../Stores/sessionActions';
import { TransportError } from '../MonitorTransport';
import type { DemoServices, PlatformServices } from '../PlatformServices';
import { BackgroundDeadline } from './BackgroundDeadline';
import type { BluetoothWatcher } from './BluetoothWatcher';
import type { DeviceScanner } from './DeviceScanner';
import { establishLink, type MonitorDescription } from './establishLink';
import { getFailureReason, isPermanentFailure } from './failureReasons';
import { FrameStream } from './FrameStream';
import { MonitorCommands, type WriteOutcome } from './MonitorCommands';
import { MonitorLink } from './MonitorLink';
import { publishMonitor } from './publishMonitor';
import { SessionClock } from './SessionClock';
import { watchLinkEnd } from './watchLinkEnd';
import { watchRssi } from './watchRssi';

export type { WriteOutcome };

const DEMO_MONITOR_NAME = 'Demo monitor';

type SessionServices = Pick<PlatformServices, 'transport' | 'appLifecycle'> & DemoServices;

/**
 * The connection state machine. Its state is the store's `ConnectionState`.
 *
 *   State           Event                                   Next state
 *   any             connect, startDemo                      connecting
 *   any             disconnect                              idle
 *   connecting      link established                        connected
 *   connecting      failure, background deadline            failed
 *   failed          reconnect                               connecting
 *   connected       failure, reconnect while stale          reconnecting 1
 *   connected       permanent failure, background deadline  disconnected
 *   reconnecting n  link established                        connected
 *   reconnecting n  failure                                 reconnecting n + 1, or disconnected
 *   reconnecting n  failure that overlaps the background    reconnecting n
 *   reconnecting n  permanent failure, background deadline  disconnected
 *   reconnecting n  reconnect                               reconnecting 1
 *   disconnected    reconnect                               reconnecting 1
 */
export class MonitorSession {
  private readonly clock = new SessionClock();
  private readonly backgroundDeadline = new BackgroundDeadline(this.clock, () =>
    this.stopConnection('backgroundTimeout'),
  );
  private linkCount = 0;
  /** The pending attempt or the established link. */
  private link: MonitorLink | null = null;
  /** Null unless the state is `connected`. */
  private established: { linkId: number; frames: FrameStream; commands: MonitorCommands } | null =
    null;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private isInBackground = false;
  private didAttemptOverlapBackground = false;

  constructor(
    private readonly store: AppStore,
    private readonly services: SessionServices,
    private readonly bluetooth: BluetoothWatcher,
    private readonly scanner: DeviceScanner,
  ) {
    services.appLifecycle.addStateListener(state =>
      state === 'background' ? this.handleBackground() : this.handleForeground(),
    );
    watchLinkEnd(store, () => this.getTime());
  }

  // The user's connection commands. They never throw: results arrive in the store.

  /** Ends any other session. For the current monitor, it only restarts a stopped connection. */
  connect({ id, advertisedName }: Omit<ConnectionTarget, 'isDemo'>): void {
    if (this.getTarget()?.id !== id) {
      this.startConnection({ id, advertisedName, isDemo: false });
    } else if (!this.isActive()) {
      this.reconnect();
    }
  }

  startDemo(): void {
    const { demoControls } = this.services;
    if (!this.getTarget()?.isDemo) {
      demoControls.restart();
      this.startConnection({
        id: demoControls.deviceId,
        advertisedName: DEMO_MONITOR_NAME,
        isDemo: true,
      });
    }
  }

  reconnect(): void {
    const target = this.getTarget();
    const state = this.store.getState();
    if (target && this.getState().status === 'failed') {
      this.startConnection(target);
    } else if (selectHasSession(state) && selectIsStale(state)) {
      this.releaseLink();
      this.setState({ status: 'reconnecting', attempt: 1 });
      this.attemptLink({ mayPrompt: true });
    }
  }

  disconnect(): void {
    this.releaseLink();
    this.backgroundDeadline.cancel();
    if (this.getTarget()) {
      this.store.dispatch(sessionEnded());
    }
  }

  forgetDevice(deviceId: string): void {
    if (this.getTarget()?.id === deviceId) {
      this.disconnect();
    }
    this.store.dispatch(deviceForgotten(deviceId));
  }

  // Operations on the established link.

  /** Returns session time, in milliseconds since the Unix epoch. */
  getTime(): number {
    return this.clock.getTime();
  }

  /** Returns a value that differs for each established link, or null while the link is down. */
  getLinkId(): number | null {
    return this.established?.linkId ?? null;
  }

  /** Rejects with a `TransportError` or a `ProtocolError`. */
  async readSection<Section extends ConfigSection>(
    section: Section,
  ): Promise<DeviceConfig[Section]> {
    if (!this.established) {
      throw new TransportError('disconnected', `Cannot read section "${section}" without a link.`);
    }
    return this.established.commands.readSection(section);
  }

  /** Writes once and reads back. Rejects, having sent nothing, if `value` cannot be encoded. */
  async writeSection<Section extends ConfigSection>(
    section: Section,
    value: DeviceConfig[Section],
  ): Promise<WriteOutcome<Section>> {
    return this.established?.commands.writeSection(section, value) ?? { status: 'notSent' };
  }

  async resetPeaks(): Promise<PeakResetResult> {
    return this.established?.commands.resetPeaks() ?? 'notSent';
  }

  // Transitions.

  private startConnection(target: ConnectionTarget): void {
    this.disconnect();
    this.scanner.cancelScan();
    this.clock.reset();
    this.store.dispatch(connectionRequested(target));
    this.attemptLink({ mayPrompt: true });
  }

  private async attemptLink({ mayPrompt }: { mayPrompt: boolean }): Promise<void> {
    const target = requireSessionValue(this.getTarget(), 'connection.target');
    const transport = target.isDemo ? this.services.demoTransport : this.services.transport;
    const link = new MonitorLink(++this.linkCount, transport, reason => this.handleFailure(reason));
    this.link = link;
    this.didAttemptOverlapBackground = this.isInBackground;
    if (this.isInBackground) {
      this.backgroundDeadline.start();
    }
    try {
      if (!target.isDemo) {
        await this.bluetooth.requireAccess({ mayPrompt });
      }
      const monitor = await establishLink(link, target.id, step => {
        if (link.isOpen() && this.getState().status === 'connecting') {
          this.setState({ status: 'connecting', step });
        }
      });
      this.backgroundDeadline.enforce();
      if (link.isOpen()) {
        this.handleLinkEstablished(link, target, monitor);
      }
    } catch (error) {
      link.fail(getFailureReason(error));
    }
  }

  private handleLinkEstablished(
    link: MonitorLink,
    target: ConnectionTarget,
    monitor: MonitorDescription,
  ): void {
    const frames = new FrameStream(link, this.store, this.clock, this.backgroundDeadline);
    const commands = new MonitorCommands(link, frames, this.store, this.clock);
    this.established = { linkId: link.id, frames, commands };
    publishMonitor(this.store, target, monitor, this.clock.getTime());
    frames.start(monitor.supportsNotifications);
    watchRssi(link, this.store);
  }

  private handleFailure(reason: FailureReason): void {
    this.releaseLink();
    this.backgroundDeadline.enforce();
    if (!this.isActive()) {
      return;
    }
    const state = this.getState();
    if (state.status === 'connecting' || isPermanentFailure(reason)) {
      this.stopConnection(reason);
    } else if (state.status !== 'reconnecting') {
      this.scheduleReconnect(1);
    } else if (this.didAttemptOverlapBackground) {
      this.scheduleReconnect(state.attempt);
    } else if (state.attempt < MAX_RECONNECT_ATTEMPTS) {
      this.scheduleReconnect(state.attempt + 1);
    } else {
      this.stopConnection(reason);
    }
  }

  /** In the background the attempt waits for `handleForeground`. */
  private scheduleReconnect(attempt: number): void {
    if (!this.isInBackground) {
      this.reconnectTimer = setTimeout(
        () => this.attemptLink({ mayPrompt: false }),
        RECONNECT_DELAYS_MS[attempt - 1],
      );
    }
    this.setState({ status: 'reconnecting', attempt });
  }

  /** Stops until the user calls `reconnect`. The session's data remains. */
  private stopConnection(reason: FailureReason): void {
    this.releaseLink();
    this.backgroundDeadline.cancel();
    const status = selectHasSession(this.store.getState()) ? 'disconnected' : 'failed';
    this.setState({ status, reason });
  }

  /** A pending attempt continues, because Android's pairing dialog backgrounds the app. */
  private handleBackground(): void {
    this.isInBackground = true;
    this.didAttemptOverlapBackground = true;
    clearTimeout(this.reconnectTimer);
    if (this.isActive()) {
      this.backgroundDeadline.start();
    }
  }

  private handleForeground(): void {
    if (!this.isInBackground) {
      return;
    }
    this.isInBackground = false;
    this.backgroundDeadline.enforce();
    this.backgroundDeadline.cancel();
    this.established?.frames.checkStaleness();
    if (this.getState().status === 'reconnecting' && !this.link) {
      this.attemptLink({ mayPrompt: false });
    }
  }

  private releaseLink(): void {
    clearTimeout(this.reconnectTimer);
    this.link?.close();
    this.link = null;
    this.established = null;
  }

  /** True while there is a link, or an attempt is pending or scheduled. */
  private isActive(): boolean {
    const { status } = this.getState();
    return status === 'connecting' || status === 'connected' || status === 'reconnecting';
  }

  private getTarget(): ConnectionTarget | null {
    return selectConnectionTarget(this.store.getState());
  }

  private getState(): ConnectionState {
    return selectConnectionState(this.store.getState());
  }

  private setState(state: ConnectionState): void {
    this.store.dispatch(connectionStateChanged(state));
  }
}
