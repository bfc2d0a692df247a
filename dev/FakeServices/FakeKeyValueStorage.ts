import type { KeyValueStorage } from '../../App/Stores/KeyValueStorage';

export interface StorageOptions {
  items?: Record<string, string>;
  readDelayMs?: number;
  failsReads?: boolean;
  failsWrites?: boolean;
}

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  readDelayMs: number;
  failsReads: boolean;
  failsWrites: boolean;

  constructor(options: StorageOptions = {}) {
    this.items = new Map(Object.entries(options.items ?? {}));
    this.readDelayMs = options.readDelayMs ?? 0;
    this.failsReads = options.failsReads ?? false;
    this.failsWrites = options.failsWrites ?? false;
  }

  /** Returns the value at the time of the call, however long the read takes. */
  async getItem(key: string): Promise<string | null> {
    const value = this.items.get(key) ?? null;
    if (this.readDelayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.readDelayMs));
    }
    if (this.failsReads) {
      throw new Error(`Simulated failure to read key "${key}".`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable(key);
    this.items.delete(key);
  }

  private assertWritable(key: string): void {
    if (this.failsWrites) {
      throw new Error(`Simulated failure to write key "${key}".`);
    }
  }
}
