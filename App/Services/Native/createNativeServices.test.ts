import { NativeModules } from 'react-native';

import '../../../dev/testing/files/fileNativeModules';

const storedValues = new Map();
const storageModule = {
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map(key => [key, storedValues.get(key) ?? null]),
    ),
  multiSet: jest.fn((entries, callback) => {
    entries.forEach(([key, value]) => storedValues.set(key, value));
    callback(null);
  }),
};
const keepAwakeModule = { activate: jest.fn(), deactivate: jest.fn() };

// The libraries look up their native modules on import, so the import follows this assignment.
Object.assign(NativeModules, {
  RNCAsyncStorage: storageModule,
  ReactNativeKCKeepAwake: keepAwakeModule,
  RNPermissions: {},
});
const { createNativeServices } = require('./createNativeServices');

describe('createNativeServices', () => {
  it('reads a stored value after a restart', async () => {
    await createNativeServices().storage.setItem('devices', '[]');
    expect(await createNativeServices().storage.getItem('devices')).toBe('[]');
  });

  it('reads null for a missing key', async () => {
    expect(await createNativeServices().storage.getItem('missing')).toBeNull();
  });

  it('rejects a failed storage write', async () => {
    storageModule.multiSet.mockImplementationOnce((_entries, callback) =>
      callback({ message: 'Disk full' }),
    );
    await expect(createNativeServices().storage.setItem('devices', '[]')).rejects.toThrow(
      'Disk full',
    );
  });

  it.each(['activate', 'deactivate'])('passes keepAwake.%s to the native module', methodName => {
    createNativeServices().keepAwake[methodName]();
    expect(keepAwakeModule[methodName]).toHaveBeenCalledTimes(1);
  });
});
