import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useTheme } from '../Theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

const EMBLEM_SIZE = 96;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** False keeps the natural height. By default it is centered in the remaining space. */
  isCentered?: boolean;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  isCentered = true,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View style={[styles.emptyState, isCentered && styles.centered]}>
      <View style={[styles.emblem, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={EMBLEM_SIZE / 2} color={color} />
      </View>
      <AppText role="heading" variant="display" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  centered: { flexGrow: 1, justifyContent: 'center' },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    marginBottom: SPACING.sm,
    borderRadius: EMBLEM_SIZE / 2,
  },
  text: { maxWidth: 400, textAlign: 'center' },
});
