import { AppRegistry } from 'react-native';

import { App } from './App/App';
import { createRuntime } from './App/Services/createRuntime';
import { createNativeServices } from './App/Services/Native/createNativeServices';
import { name as appName } from './app.json';
import { createDemoServices } from './dev/FakeTransport';

// Created outside React, so that the session survives a remount of the tree.
const runtime = createRuntime({ ...createNativeServices(), ...createDemoServices() });

function Root() {
  return <App {...runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
