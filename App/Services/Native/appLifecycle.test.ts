import { DeviceEventEmitter } from 'react-native';

import { appLifecycle } from './appLifecycle';

// The Jest preset replaces AppState itself. This restores it, over a mocked native module.
jest.mock('react-native/Libraries/AppState/AppState', () =>
  jest.requireActual('react-native/Libraries/AppState/AppState'),
);
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  __esModule: true,
  default: {
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));

function emitAppState(state) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}

describe('appLifecycle', () => {
  it.each([
    ['active', ['foreground']],
    ['background', ['background']],
    ['inactive', []],
  ])('reports the app state %s as %j', (appState, expectedStates) => {
    const states = [];
    const unsubscribe = appLifecycle.addStateListener(state => states.push(state));
    emitAppState(appState);
    unsubscribe();
    expect(states).toEqual(expectedStates);
  });

  it('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    appLifecycle.addStateListener(listener)();
    emitAppState('background');
    expect(listener).not.toHaveBeenCalled();
  });
});
