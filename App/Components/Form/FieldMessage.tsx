import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldMessage({ hint, error }: FieldMessageProps): ReactElement | null {
  // `aria-live` has no effect on iOS.
  useEffect(() => {
    if (error !== undefined) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  if (error !== undefined) {
    return (
      <View accessible role="alert" style={styles.error}>
        <Icon name="alert-circle" size={16} color="critical" />
        <AppText variant="small" weight="medium" color="critical" style={styles.errorText}>
          {error}
        </AppText>
      </View>
    );
  }
  if (hint !== undefined) {
    return (
      <AppText variant="small" color="textSecondary">
        {hint}
      </AppText>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
});
