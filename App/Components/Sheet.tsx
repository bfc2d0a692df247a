import { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, RADII, SIZES, SPACING, TRANSITION_DURATION_MS } from '../Theme';
import { AppText } from './AppText';
import { useSheetQueue } from './SheetQueue';
import { Touchable } from './Touchable';
import { WindowInsetsContext } from './WindowInsetsContext';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Called for a tap outside the sheet and for Android's back button. */
  onClose: () => void;
  /** Called after the closing animation. Navigate only from here. */
  onHidden?: () => void;
}

/** A modal bottom sheet over the dimmed screen. It waits for any other open sheet to close. */
export function Sheet({
  isVisible,
  title,
  subtitle,
  children,
  footer,
  onClose,
  onHidden,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useContext(WindowInsetsContext);
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  // True until the closing animation has ended.
  const [isPresented, setIsPresented] = useState(false);
  const isAtQueueHead = useSheetQueue(isVisible || isPresented);

  function handleHidden(): void {
    setIsPresented(false);
    onHidden?.();
  }

  /** A sheet's input is its last element, and the keyboard can leave little room above itself. */
  function revealInput(): void {
    if (Keyboard.isVisible()) {
      scrollView.current?.scrollToEnd();
    }
  }

  const safeAreaStyle = {
    width: Math.min(SIZES.maxContentWidth, width - insets.left - insets.right),
    marginTop: insets.top + SPACING.sm,
    paddingBottom: Math.max(SPACING.lg, insets.bottom),
  };
  return (
    <Modal
      isVisible={isVisible && isAtQueueHead}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={TRANSITION_DURATION_MS}
      animationOutTiming={TRANSITION_DURATION_MS}
      // The backdrop flickers if its closing animation has a duration.
      backdropTransitionOutTiming={1}
      backdropOpacity={0.55}
      customBackdrop={<Touchable aria-label="Close" style={styles.backdrop} onPress={onClose} />}
      onBackButtonPress={onClose}
      onModalWillShow={() => setIsPresented(true)}
      onModalHide={handleHidden}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardAvoider}>
        <View style={[styles.sheet, safeAreaStyle]} onAccessibilityEscape={onClose}>
          <ScrollView
            ref={scrollView}
            onLayout={revealInput}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View>
              <AppText role="heading" variant="display">
                {title}
              </AppText>
              {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
            </View>
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: '#000000' },
  keyboardAvoider: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
