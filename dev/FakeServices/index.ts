export {
  createFakeServices,
  restartFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './createFakeServices';
export type { AdapterState, PermissionState } from './FakeBluetoothAccess';
export { FakeKeyValueStorage } from './FakeKeyValueStorage';
export { SAMPLE_MONITORS } from './sampleMonitors';
