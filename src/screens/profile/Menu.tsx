import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { commonStyles, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

interface MenuItem {
  label: string;
  Icon: LucideIcon;
  onPress: () => void;
  value?: number;
  TrailingIcon?: LucideIcon;
  isDestructive?: boolean;
}

export function Menu({ items }: { items: MenuItem[] }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      {items.map(
        (
          { label, Icon, onPress, value, TrailingIcon, isDestructive },
          index,
        ) => {
          const color = isDestructive ? colors.danger : colors.text;
          return (
            <Touchable
              key={label}
              onPress={() => onPress()}
              style={[
                commonStyles.row,
                styles.item,
                index > 0 && styles.separated,
                { borderColor: colors.border },
              ]}
            >
              <Icon size={20} color={color} />
              <Typography
                variant="bodyStrong"
                color={color}
                style={commonStyles.fill}
              >
                {label}
              </Typography>
              {value !== undefined && (
                <Typography variant="label" isMuted>
                  {value}
                </Typography>
              )}
              {TrailingIcon && (
                <TrailingIcon size={18} color={colors.textMuted} />
              )}
            </Touchable>
          );
        },
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  item: { minHeight: 56, paddingVertical: spacing.sm },
  separated: { borderTopWidth: 1 },
});
