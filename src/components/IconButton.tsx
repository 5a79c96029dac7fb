import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, radius } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  Icon: LucideIcon;
  onPress: () => void;
  /** Without the circle, for use inside a field or a card. */
  isPlain?: boolean;
}

const SIZE = 44;

export function IconButton({ label, Icon, onPress, isPlain }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      hitSlop={(MIN_TOUCH_TARGET - SIZE) / 2}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isPlain && [
          styles.circle,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
      ]}
    >
      <Icon size={21} color={isPlain ? colors.textMuted : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderWidth: 1, borderRadius: radius.pill },
});
