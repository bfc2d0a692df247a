export interface KeepAwake {
  /** Prevents the screen from turning off until `deactivate` is called. */
  activate(): void;
  deactivate(): void;
}
