import { StyleSheet } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};
export const radius = { input: 16, card: 22, sheet: 28, pill: 999 };

export const SCREEN_PADDING = 20;
export const MIN_TOUCH_TARGET = 48;
export const BUTTON_HEIGHT = 54;

export const shadows = {
  card: '0 2px 10px rgba(60, 42, 16, 0.05)',
  floating: '0 6px 24px rgba(30, 22, 10, 0.14)',
};

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  /** Two items at opposite ends, which wrap when the text is large. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
});
