import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type ColorName } from '../Theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** An icon name, or an element such as a channel badge. */
  leading?: IconName | ReactElement;
  title: string;
  titleColor?: ColorName;
  /** Shown directly after the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Defaults to a chevron in a row with `onPress`. */
  trailing?: ReactNode;
  /** Set in a row that expands and collapses the content below it. */
  isExpanded?: boolean;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  disabled?: boolean;
  onPress?: () => void;
}

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) {
    return 'chevron-right';
  }
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

/** A row of icon, title, subtitle and chevron. */
export function ListRow({
  leading,
  title,
  titleColor = 'text',
  titleAccessory,
  subtitle,
  subtitleColor = 'textSecondary',
  trailing,
  isExpanded,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  disabled = false,
  onPress,
}: ListRowProps): ReactElement {
  const color = disabled ? 'textSecondary' : titleColor;
  const chevron = onPress && <Icon name={getChevronIcon(isExpanded)} color="textSecondary" />;
  const content = (
    <>
      {typeof leading === 'string' ? <Icon name={leading} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="title" color={color} style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {subtitle !== undefined && (
          <AppText variant="small" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
