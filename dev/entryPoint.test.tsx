// Runs index.js with every real adapter. Only the native modules below the libraries are replaced.
import './testing/files/fileNativeModules';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { advanceTime, scanAndConnect, setUpPhone } from './testing';
import { setUpBluetooth } from './testing/ble';

const storageModule = {
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map(key => [key, null]),
    ),
  multiSet: jest.fn((_entries, callback) => callback(null)),
};
const keepAwakeModule = { activate: jest.fn(), deactivate: jest.fn() };

Object.assign(NativeModules, {
  RNCAsyncStorage: storageModule,
  ReactNativeKCKeepAwake: keepAwakeModule,
});

test('the phone entry point connects the app to the native modules', async () => {
  setUpPhone();
  const { monitor } = setUpBluetooth('ios');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [[, getRootComponent]] = registerComponent.mock.calls;
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime(0);

  await scanAndConnect();

  expect(screen.getByText('Connected')).toBeVisible();
  expect(JSON.stringify(storageModule.multiSet.mock.calls)).toContain(monitor.id);
  expect(keepAwakeModule.activate).toHaveBeenCalled();
});
