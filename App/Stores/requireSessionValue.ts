/** Narrows state that exists only during a session. Connected screens render only during one. */
export function requireSessionValue<Value>(value: Value | null, statePath: string): Value {
  if (value === null) {
    throw new Error(`${statePath} is null because there is no session.`);
  }
  return value;
}
