import { isAction, type Action, type Middleware, type Reducer } from '@reduxjs/toolkit';
import {
  persistReducer,
  REHYDRATE,
  type PersistedState,
  type PersistState,
  type RehydrateAction,
} from 'redux-persist';

import { storageLoadEnded, type StoredDataKey } from '../Storage/slice';
import type { SliceStorage } from './SliceStorage';
import { STORED_FORMAT_VERSION } from './storedFormat';

/**
 * Connects one slice to its storage through redux-persist. The app is usable before the slice has
 * been read, so changes made until then are dispatched again on top of the stored state.
 */
export class SlicePersistence {
  private isRehydrated = false;
  private hasChanged = false;
  private readonly earlyChanges: Action[] = [];

  constructor(
    private readonly key: StoredDataKey,
    private readonly storage: SliceStorage,
    private readonly flushWrites: () => void,
  ) {}

  wrapReducer<State>(reducer: Reducer<State>): Reducer<State> {
    const persistedReducer = persistReducer(
      {
        key: this.key,
        version: STORED_FORMAT_VERSION,
        // After its default timeout, redux-persist overwrites the stored value with the defaults.
        timeout: 0,
        serialize: false,
        getStoredState: () => this.readState(),
        storage: {
          getItem: () => this.readState(),
          setItem: (_storageKey, state) => this.writeState(state),
          removeItem: () => Promise.reject(new Error(`Slice "${this.key}" is never purged.`)),
        },
      },
      reducer,
    );
    // `_persist` is the library's own bookkeeping, so it is left out of the state's type.
    return persistedReducer as unknown as Reducer<State>;
  }

  createMiddleware(): Middleware {
    return ({ dispatch }) =>
      next =>
      action => {
        const result = next(action);
        if (this.isOwnRehydration(action)) {
          this.isRehydrated = true;
          this.earlyChanges.splice(0).forEach(change => dispatch(change));
          dispatch(storageLoadEnded(this.key));
        } else if (isAction(action) && action.type.startsWith(`${this.key}/`)) {
          this.handleChange(action);
        }
        return result;
      };
  }

  private isOwnRehydration(action: unknown): boolean {
    return (
      isAction(action) && action.type === REHYDRATE && (action as RehydrateAction).key === this.key
    );
  }

  private handleChange(action: Action): void {
    if (this.isRehydrated) {
      this.hasChanged = true;
      // redux-persist writes from a timer, and timers stop in Android's background.
      this.flushWrites();
    } else {
      this.earlyChanges.push(action);
    }
  }

  private async readState(): Promise<PersistedState> {
    const slice = await this.storage.readSlice();
    return { ...slice, _persist: { version: STORED_FORMAT_VERSION, rehydrated: false } };
  }

  /** Skips the write that follows each rehydration, so that a launch alone changes nothing. */
  private async writeState({ _persist, ...slice }: { _persist: PersistState }): Promise<void> {
    if (this.hasChanged) {
      await this.storage.writeSlice(slice);
    }
  }
}
