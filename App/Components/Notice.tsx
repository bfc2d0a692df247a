import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING, useTheme, type Palette } from '../Theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

/** The notice's tinted surface and left bar, for controls that look like one. */
export function createNoticeStyle(colors: Palette, tone: Tone): ViewStyle {
  return {
    padding: SPACING.md,
    borderLeftWidth: 4,
    borderLeftColor: colors[TONES[tone].color],
    borderRadius: RADII.control,
    backgroundColor: colors[TONES[tone].background],
  };
}

interface NoticeProps {
  tone: Tone;
  /** Defaults to the icon of `tone`. Shown beside `title`. */
  icon?: IconName;
  title?: string;
  message?: string;
  /** Details or buttons below the message. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  return (
    <View style={[styles.notice, createNoticeStyle(colors, tone)]}>
      <View accessible role={title ? 'alert' : undefined} style={styles.texts}>
        {title !== undefined && (
          <View style={styles.titleLine}>
            <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
            <AppText variant="title" color={color} style={styles.title}>
              {title}
            </AppText>
          </View>
        )}
        {message !== undefined && <AppText>{message}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', gap: SPACING.md, minHeight: SIZES.touchTarget },
  texts: { gap: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
