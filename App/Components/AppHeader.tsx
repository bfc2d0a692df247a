import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../Theme';
import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';

interface AppHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function AppHeader({ title, subtitle, actions, onBack }: AppHeaderProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        {onBack && <HeaderButton icon="chevron-left" label="Back" onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.indentedTitles]}>
          <AppText
            role="heading"
            variant="heading"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="small"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.header,
    paddingRight: SPACING.xs,
  },
  titles: { flex: 1, paddingRight: SPACING.xs },
  indentedTitles: { paddingLeft: SPACING.lg },
}));
