export type { Conditions } from './Conditions';
export { createDemoMonitor, createDemoServices } from './createDemoServices';
export { DEFAULT_CONFIG } from './defaultConfig';
export { FakeTransport } from './FakeTransport';
export { ADVERTISING_INTERVAL_MS, CONNECT_LATENCY_MS, OPERATION_LATENCY_MS } from './latencies';
export type { MonitorFlags, OperationFailure } from './linkFaults';
export { SimulatedMonitor, type MonitorOptions } from './SimulatedMonitor';
