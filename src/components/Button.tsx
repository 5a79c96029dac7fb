import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Colors, Tone } from '../theme/colors';
import {
  BUTTON_HEIGHT,
  commonStyles,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
} from '../theme/layout';
import { useColors, useIsDarkMode } from '../theme/useColors';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Variant =
  | 'primary'
  | 'secondary'
  | 'text'
  | 'accent'
  | 'danger'
  | 'onDanger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  Icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
}

function getTone(colors: Colors, variant: Variant, isDisabled: boolean): Tone {
  if (isDisabled) {
    return {
      foreground: colors.textMuted,
      container: variant === 'text' ? 'transparent' : colors.surfaceMuted,
    };
  }
  return {
    primary: { foreground: colors.onPrimary, container: colors.primary },
    secondary: { foreground: colors.text, container: colors.surface },
    text: { foreground: colors.primary, container: 'transparent' },
    accent: { foreground: colors.onAccent, container: colors.accent },
    danger: { foreground: colors.onDangerFill, container: colors.dangerFill },
    onDanger: { foreground: colors.dangerFill, container: colors.onDangerFill },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  Icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps) {
  const colors = useColors();
  // In dark mode, `border` disappears on a sheet.
  const borderColor = useIsDarkMode() ? colors.inputBorder : colors.border;
  const { foreground, container } = getTone(
    colors,
    variant,
    isDisabled && !isLoading,
  );
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'text' && styles.text,
        variant === 'secondary' && [styles.outlined, { borderColor }],
        { backgroundColor: container },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={foreground} />
      ) : (
        Icon && <Icon size={20} color={foreground} />
      )}
      <Typography
        variant="button"
        color={foreground}
        align="center"
        style={commonStyles.shrink}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
  },
  text: { minHeight: MIN_TOUCH_TARGET },
  outlined: { borderWidth: 1 },
});
