import type { RelayId } from '../Models/LiveFrame';

/** Keys `values`, which are in the order of `RELAY_IDS`, by relay. */
export function createRelayRecord<Value>(values: Value[]): Record<RelayId, Value> {
  const [alarm, trip, fan1, fan2, heater, spare1, spare2] = values;
  return { alarm, trip, fan1, fan2, heater, spare1, spare2 };
}
