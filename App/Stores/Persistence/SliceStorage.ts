import type { UnknownAction } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../KeyValueStorage';
import {
  storageLoadEnded,
  storageProblemCleared,
  storageProblemFound,
  type StorageProblem,
  type StoredDataKey,
} from '../Storage/slice';
import { parseSlice, serializeSlice, STORAGE_KEY_PREFIX } from './storedFormat';

export const SLOW_READ_THRESHOLD_MS = 5_000;
export const READ_RETRY_DELAY_MS = 5_000;

/**
 * Reads and writes one persisted slice, and reports each problem to the Storage slice. It never
 * destroys a value that it could not read. Its promises never reject.
 */
export class SliceStorage {
  private readonly storageKey: string;
  private isNewerVersion = false;
  /** A stored value that must be copied to a backup key before it is replaced. */
  private corruptText: string | null = null;
  private writeQueue: Promise<void> = Promise.resolve();

  constructor(
    private readonly key: StoredDataKey,
    private readonly storage: KeyValueStorage,
    private readonly dispatch: (action: UnknownAction) => void,
  ) {
    this.storageKey = STORAGE_KEY_PREFIX + key;
  }

  /** Stays pending until a read succeeds. Returns null if there is no usable value. */
  async readSlice(): Promise<object | null> {
    const text = await this.readText();
    const parsed = text === null ? null : parseSlice(this.key, text);
    if (parsed === null || parsed.status === 'valid') {
      this.dispatch(storageProblemCleared(this.key));
      return parsed?.slice ?? null;
    }
    this.isNewerVersion = parsed.status === 'newerVersion';
    this.corruptText = parsed.status === 'corrupt' ? text : null;
    this.reportProblem(parsed.status);
    return null;
  }

  /** Writes are applied in the order of the calls. */
  writeSlice(slice: object): Promise<void> {
    if (!this.isNewerVersion) {
      this.writeQueue = this.writeQueue.then(() => this.writeText(serializeSlice(slice)));
    }
    return this.writeQueue;
  }

  private async readText(): Promise<string | null> {
    const slowReadTimer = setTimeout(() => this.reportProblem('slowRead'), SLOW_READ_THRESHOLD_MS);
    while (true) {
      try {
        return await this.storage
          .getItem(this.storageKey)
          .finally(() => clearTimeout(slowReadTimer));
      } catch {
        this.reportProblem('readFailed');
        this.dispatch(storageLoadEnded(this.key));
        await new Promise<void>(resolve => setTimeout(resolve, READ_RETRY_DELAY_MS));
      }
    }
  }

  private async writeText(text: string): Promise<void> {
    try {
      if (this.corruptText !== null) {
        await this.storage.setItem(`${this.storageKey}.corrupt.${Date.now()}`, this.corruptText);
        this.corruptText = null;
      }
      await this.storage.setItem(this.storageKey, text);
      this.dispatch(storageProblemCleared(this.key));
    } catch {
      this.reportProblem('writeFailed');
    }
  }

  private reportProblem(cause: StorageProblem['cause']): void {
    this.dispatch(storageProblemFound({ key: this.key, cause }));
  }
}
