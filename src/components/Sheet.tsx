import { type PropsWithChildren, useEffect, useRef } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReduceMotion } from '../contexts/ReduceMotionContext';
import { commonStyles, radius, SCREEN_PADDING, spacing } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { FadeIn } from './FadeIn';
import { Typography } from './Typography';

interface SheetProps {
  isVisible: boolean;
  title: string;
  overline?: string;
  onRequestClose: () => void;
  /** Runs once the sheet is gone. iOS cannot present anything else before that. */
  onClosed?: () => void;
}

export function Sheet({
  isVisible,
  title,
  overline,
  onRequestClose,
  onClosed,
  children,
}: PropsWithChildren<SheetProps>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const animationType = useReduceMotion() ? 'none' : 'fade';

  // Only iOS has Modal's `onDismiss`.
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    if (Platform.OS !== 'ios' && wasVisible.current && !isVisible) {
      onClosed?.();
    }
    wasVisible.current = isVisible;
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={animationType}
      onRequestClose={onRequestClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <View
        style={[commonStyles.fill, { backgroundColor: colors.scrim }]}
        onAccessibilityEscape={onRequestClose}
      >
        <Pressable
          role="button"
          aria-label="Cerrar"
          style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
          onPress={onRequestClose}
        />
        <FadeIn
          offset={spacing.xxxl}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <ScrollView
            bounces={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {overline !== undefined && (
              <Typography variant="overline" isMuted>
                {overline}
              </Typography>
            )}
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            {children}
          </ScrollView>
        </FadeIn>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: {
    gap: 14,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xxl + spacing.xs,
  },
});
