import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { SAVE_TITLES } from '../../Models/Config/SaveReport';
import { summarizeSection } from '../../Models/Config/summarizeSection';
import { SECTION_TITLES, type ConfigSection } from '../../Models/DeviceConfig';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { selectResolvedDraft } from '../../Stores/Drafts/selectors';
import { useAppSelector } from '../../Stores/hooks';
import type { RootState } from '../../Stores/rootReducer';
import { selectSaveFailure } from '../../Stores/Saves/selectors';
import { useStyles } from './ConfigurationScreenStyle';

/** Returns what a collapsed section would otherwise hide. */
function selectProblem(state: RootState, section: ConfigSection): string | undefined {
  const failure = selectSaveFailure(state, section);
  if (failure) {
    return SAVE_TITLES[failure.result];
  }
  return isEmpty(selectResolvedDraft(state, section).errors)
    ? undefined
    : 'A setting needs correcting';
}

interface SectionHeaderProps {
  section: ConfigSection;
  icon: IconName;
  isExpanded: boolean;
  onPress: () => void;
}

/** The section's title and unsaved dot, with a summary of the values on the monitor. */
export function SectionHeader({
  section,
  icon,
  isExpanded,
  onPress,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  const savedConfig = useAppSelector(selectDeviceConfig);
  const unit = useAppSelector(selectTempUnit);
  const isDirty = useAppSelector(state => selectResolvedDraft(state, section).isDirty);
  const problem = useAppSelector(state => (isExpanded ? undefined : selectProblem(state, section)));
  const title = SECTION_TITLES[section];
  const subtitle = problem ?? summarizeSection(section, savedConfig, unit);
  return (
    <ListRow
      leading={icon}
      title={title}
      titleAccessory={isDirty && <View style={styles.unsavedDot} />}
      subtitle={subtitle}
      subtitleColor={problem ? 'warning' : undefined}
      accessibilityLabel={compact([title, isDirty && 'unsaved changes', subtitle]).join(', ')}
      isExpanded={isExpanded}
      onPress={onPress}
    />
  );
}
