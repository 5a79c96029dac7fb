import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles, SCREEN_PADDING, spacing } from '../theme/layout';
import { useColors } from '../theme/useColors';

interface ScreenFrameProps {
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
}

/** A screen whose child does its own scrolling, such as a list. */
export function ScreenFrame({
  header,
  footer,
  children,
}: PropsWithChildren<ScreenFrameProps>) {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already pads.
      keyboardVerticalOffset={spacing.sm - insets.bottom}
      style={[
        commonStyles.fill,
        { paddingTop: insets.top, backgroundColor: colors.background },
      ]}
    >
      {header}
      {children}
      {footer && (
        <View style={{ paddingBottom: Math.max(insets.bottom, spacing.md) }}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  bottomPadding?: number;
}

/** A screen whose children scroll in one padded column. */
export function Screen({
  header,
  footer,
  bottomPadding,
  children,
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const paddingBottom =
    bottomPadding ?? spacing.lg + (footer ? 0 : insets.bottom);
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          screenStyles.content,
          screenStyles.spaced,
          { paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xs,
  },
  spaced: { gap: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
  },
});
