import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export const appLifecycle: AppLifecycle = {
  addStateListener(listener) {
    // iOS also reports `inactive`, during system prompts. The app keeps running in that state.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener('foreground');
      } else if (state === 'background') {
        listener('background');
      }
    });
    return () => subscription.remove();
  },
};
