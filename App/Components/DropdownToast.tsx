import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import DropdownAlert from 'react-native-dropdownalert';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Toast } from '../Models/Toast';
import { createThemedStyles, RADII, SIZES, SPACING } from '../Theme';
import { Notice } from './Notice';
import { Touchable } from './Touchable';

const TITLE_ONLY_DURATION_MS = 3_000;
const MESSAGE_DURATION_MS = 7_000;
const INSTANT_SPRING = { toValue: 0, speed: 1_000, bounciness: 0, useNativeDriver: false };

interface DropdownToastProps {
  toast: Toast;
  onDismiss: () => void;
}

/** Drops `toast` down when mounted. Mount one per toast, which bypasses the library's queue. */
export function DropdownToast({ toast, onDismiss }: DropdownToastProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const showToast = useRef<() => void>(undefined);
  const text = [toast.title, toast.message].filter(Boolean).join('. ');

  useEffect(() => {
    showToast.current?.();
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <DropdownAlert
      alert={show => (showToast.current = show)}
      dismissInterval={toast.message ? MESSAGE_DURATION_MS : TITLE_ONLY_DURATION_MS}
      springAnimationConfig={isMotionReduced ? INSTANT_SPRING : undefined}
      updateStatusBar={false}
      onDismissAutomatic={onDismiss}
      // The library's swipe handler would take over any tap in which the finger moves.
      panResponderEnabled={false}
    >
      <View style={[styles.area, { marginTop: top, marginLeft: left, marginRight: right }]}>
        <Touchable aria-label={`Dismiss: ${text}`} style={styles.toast} onPress={onDismiss}>
          <Notice {...toast} />
        </Touchable>
      </View>
    </DropdownAlert>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { alignItems: 'center', paddingTop: SPACING.xs, paddingHorizontal: SPACING.sm },
  toast: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
  },
}));
