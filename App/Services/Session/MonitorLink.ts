import type { FailureReason } from '../../Models/Connection';
import { TransportError, type MonitorTransport, type Unsubscribe } from '../MonitorTransport';
import { getErrorCode } from './failureReasons';

type Operation<Result> = (transport: MonitorTransport) => Promise<Result>;

/**
 * The lifetime of one connection attempt and of the link that it yields. It owns every timer,
 * listener and pending operation of that link, so none of them can affect a later link.
 */
export class MonitorLink {
  private readonly cleanups = new Set<() => void>();
  private isClosed = false;

  constructor(
    readonly id: number,
    readonly transport: MonitorTransport,
    private readonly onFailure: (reason: FailureReason) => void,
  ) {}

  isOpen(): boolean {
    return !this.isClosed;
  }

  /** Runs `cleanup` when the link closes. The returned function runs it earlier instead. */
  addCleanup(cleanup: () => void): Unsubscribe {
    const runOnce = (): void => {
      if (this.cleanups.delete(runOnce)) {
        cleanup();
      }
    };
    this.cleanups.add(runOnce);
    if (this.isClosed) {
      runOnce();
    }
    return runOnce;
  }

  startTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer = setTimeout(callback, delayMs);
    return this.addCleanup(() => clearTimeout(timer));
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const timer = setInterval(callback, intervalMs);
    return this.addCleanup(() => clearInterval(timer));
  }

  /**
   * Runs `operation`, and rejects with `disconnected` as soon as the link closes. An operation that
   * times out fails the link, because a late response could be mistaken for the next one.
   */
  async runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    try {
      return await this.runUntilClosed(operation);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'timeout' || errorCode === 'disconnected') {
        this.fail(errorCode);
      }
      throw error;
    }
  }

  /** Closes the link and reports `reason`. Only the first failure of an open link is reported. */
  fail(reason: FailureReason): void {
    if (this.isOpen()) {
      this.close();
      this.onFailure(reason);
    }
  }

  close(): void {
    if (this.isOpen()) {
      this.isClosed = true;
      this.cleanups.forEach(cleanup => cleanup());
      this.transport.disconnect();
    }
  }

  private runUntilClosed<Result>(operation: Operation<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const abort = (): void =>
        reject(new TransportError('disconnected', `Link ${this.id} is closed.`));
      if (this.isClosed) {
        abort();
        return;
      }
      this.cleanups.add(abort);
      operation(this.transport)
        .then(resolve, reject)
        .then(() => this.cleanups.delete(abort));
    });
  }
}
