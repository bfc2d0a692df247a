import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { useTheme } from '../../Theme';

interface TaskRowProps {
  icon: IconName;
  title: string;
  isRunning: boolean;
  onPress: () => void;
}

/** A list row whose chevron becomes a spinner while its task runs. */
export function TaskRow({ icon, title, isRunning, onPress }: TaskRowProps): ReactElement {
  const { colors } = useTheme();
  const spinner = isRunning ? (
    <ActivityIndicator color={colors.textSecondary} aria-hidden />
  ) : undefined;
  return (
    <ListRow
      leading={icon}
      title={title}
      trailing={spinner}
      disabled={isRunning}
      onPress={onPress}
    />
  );
}
