import { TransportError } from '../MonitorTransport';

export const READ_TIMEOUT_MS = 10_000;

/** Longer than a read, because the first write can wait for the user to answer a pairing prompt. */
export const WRITE_TIMEOUT_MS = 30_000;

interface QueuedOperation {
  run(): void;
  reject(error: TransportError): void;
}

/**
 * Runs the GATT operations of one link in order, one at a time. iOS has neither a queue nor a
 * timeout of its own, and matches a response to a request by characteristic only.
 */
export class BleOperationQueue {
  /** The first operation is the running one. */
  private operations: QueuedOperation[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closeError: TransportError | null = null;

  /** A timeout closes the queue: a late response could be mistaken for that of a later request. */
  enqueue<Result>(
    operationName: string,
    timeoutMs: number,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    if (this.closeError) {
      return Promise.reject(this.closeError);
    }
    return new Promise((resolve, reject) => {
      const run = (): void => {
        this.timer = setTimeout(() => {
          this.close(new TransportError('timeout', `${operationName} exceeded ${timeoutMs} ms.`));
        }, timeoutMs);
        sendRequest()
          .then(resolve, reject)
          .then(() => this.runNext());
      };
      this.operations.push({ run, reject });
      if (this.operations.length === 1) {
        run();
      }
    });
  }

  /** Rejects the running, waiting and future operations with `error`. None is sent later. */
  close(error: TransportError): void {
    this.closeError = error;
    clearTimeout(this.timer);
    this.operations.splice(0).forEach(operation => operation.reject(error));
  }

  private runNext(): void {
    clearTimeout(this.timer);
    this.operations.shift();
    this.operations[0]?.run();
  }
}
