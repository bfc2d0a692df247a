import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, usePreventRemove, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { CONFIG_SECTIONS, SECTION_TITLES, type ConfigSection } from '../../Models/DeviceConfig';
import { draftsDiscarded } from '../../Stores/Drafts/actions';
import { selectDirtySections } from '../../Stores/Drafts/selectors';
import { useAppSelector, useAppStore } from '../../Stores/hooks';
import { selectSavingSection } from '../../Stores/Saves/selectors';
import { toastRequested } from '../../Stores/Toast/slice';
import type { MonitorTabParams } from '../routes';
import type { UnsavedChangesSheetProps } from './UnsavedChangesSheet';

interface TabListenerArgs {
  navigation: BottomTabNavigationProp<MonitorTabParams>;
  route: RouteProp<MonitorTabParams>;
}

interface UnsavedChangesGuard {
  /** For the tab navigator's `screenListeners`. */
  createTabListeners: (args: TabListenerArgs) => {
    tabPress: (event: { preventDefault: () => void }) => void;
  };
  sheetProps: UnsavedChangesSheetProps;
}

/**
 * Asks Discard or Stay before the user leaves the Configuration tab, or goes back from any tab,
 * with unsaved changes. The screen that holds the tabs calls it. `usePreventRemove` covers the
 * header, Android's back button and the iOS swipe.
 */
export function useUnsavedChangesGuard(): UnsavedChangesGuard {
  const store = useAppStore();
  const stackNavigation = useNavigation();
  const hasUnsavedChanges = useAppSelector(state => selectDirtySections(state).length > 0);
  const [isVisible, setIsVisible] = useState(false);
  const [request, setRequest] = useState<{ sections: ConfigSection[]; leave: () => void }>();

  function requestLeave(leave: () => void): void {
    const state = store.getState();
    const savingSection = selectSavingSection(state);
    if (savingSection) {
      // A write cannot be discarded, and its confirmation or result appears on this screen.
      const title = `Still saving ${SECTION_TITLES[savingSection]}`;
      store.dispatch(toastRequested({ tone: 'info', title, message: 'Wait for the result.' }));
      return;
    }
    Keyboard.dismiss();
    setRequest({ sections: selectDirtySections(state), leave });
    setIsVisible(true);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    requestLeave(() => stackNavigation.dispatch(data.action)),
  );

  return {
    createTabListeners: ({ navigation, route }) => ({
      tabPress: event => {
        const { routes, index } = navigation.getState();
        const isLeaving = routes[index].name === 'Configuration' && route.name !== 'Configuration';
        if (isLeaving && hasUnsavedChanges) {
          event.preventDefault();
          requestLeave(() => navigation.navigate(route.name));
        }
      },
    }),
    sheetProps: {
      isVisible,
      sections: request?.sections ?? [],
      onClose: () => setIsVisible(false),
      onDiscard: () => {
        store.dispatch(draftsDiscarded(CONFIG_SECTIONS));
        request?.leave();
      },
    },
  };
}
