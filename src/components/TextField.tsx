import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { BUTTON_HEIGHT, commonStyles, radius, spacing } from '../theme/layout';
import { fonts } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { Typography } from './Typography';

export interface TextFieldProps extends TextInputProps {
  label: string;
  Icon: LucideIcon;
  error?: string;
  hint?: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  Icon,
  error,
  hint,
  accessory,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.inputBorder;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="caption" isMuted>
        {label}
      </Typography>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : idleBorderColor,
          },
        ]}
      >
        <Icon size={20} color={colors.textMuted} />
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error ? (
        <View role="alert" style={commonStyles.tightRow}>
          <CircleAlert size={16} color={colors.danger} />
          <Typography
            variant="caption"
            color={colors.danger}
            style={commonStyles.fill}
          >
            {error}
          </Typography>
        </View>
      ) : (
        hint !== undefined && (
          <Typography variant="caption" isMuted>
            {hint}
          </Typography>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  // No lineHeight: iOS misaligns a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
