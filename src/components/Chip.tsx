import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { commonStyles, radius, spacing } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  Icon?: LucideIcon;
}

/** One option of a `radiogroup`. */
export function Chip({ label, isSelected, onPress, Icon }: ChipProps) {
  const colors = useColors();
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {Icon && <Icon size={16} color={color} />}
      <Typography variant="label" color={color} style={commonStyles.shrink}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
});
