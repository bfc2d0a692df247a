import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { CONFIG_SECTIONS } from '../../Models/DeviceConfig';
import { draftsDiscarded } from '../../Stores/Drafts/actions';
import { selectDirtySections, selectDraft } from '../../Stores/Drafts/selectors';
import { useAppStore } from '../../Stores/hooks';

/**
 * When the user leaves the tab, discards drafts that only restate saved values, such as "95.0" for
 * 95. Otherwise one would become an unsaved change when another client changes that value.
 */
export function useCleanDraftDisposal(): void {
  const store = useAppStore();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const state = store.getState();
        const dirtySections = selectDirtySections(state);
        const cleanSections = CONFIG_SECTIONS.filter(
          section => selectDraft(state, section) && !dirtySections.includes(section),
        );
        store.dispatch(draftsDiscarded(cleanSections));
      }),
    [navigation, store],
  );
}
