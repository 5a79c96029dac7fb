import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { commonStyles, radius, shadows, spacing } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Typography } from './Typography';

interface CardProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  /** A tinted card is flat; the default one has a shadow. */
  tint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  accessory,
  tint,
  style,
  children,
}: PropsWithChildren<CardProps>) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        !tint && styles.raised,
        { backgroundColor: tint ?? colors.surface },
        style,
      ]}
    >
      {title !== undefined && (
        <View style={commonStyles.row}>
          <Typography
            role="heading"
            variant="heading"
            style={commonStyles.fill}
          >
            {title}
          </Typography>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.card },
  raised: { boxShadow: shadows.card },
});
