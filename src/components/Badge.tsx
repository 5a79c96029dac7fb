import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { commonStyles, radius, spacing } from '../theme/layout';
import { fonts } from '../theme/typography';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone: Tone;
  Icon?: LucideIcon;
  isSmall?: boolean;
}

export function Badge({ label, tone, Icon, isSmall }: BadgeProps) {
  return (
    <View
      style={[
        styles.badge,
        isSmall && styles.small,
        { backgroundColor: tone.container },
      ]}
    >
      {Icon && <Icon size={16} color={tone.foreground} />}
      <Typography
        variant={isSmall ? 'badge' : 'label'}
        color={tone.foreground}
        style={[commonStyles.shrink, styles.label]}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.input,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  label: { fontFamily: fonts.bold },
});
