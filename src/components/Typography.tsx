import { Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  textStyles,
  type TextVariant,
} from '../theme/typography';
import { useColors } from '../theme/useColors';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color,
  isMuted,
  align,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useColors();
  const defaultColor = isMuted ? colors.textMuted : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      style={[
        textStyles[variant],
        { color: color ?? defaultColor, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
