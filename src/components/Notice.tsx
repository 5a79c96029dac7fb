import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { commonStyles, radius, spacing } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface NoticeProps {
  message: string;
  kind?: 'warning' | 'success' | 'neutral';
  Icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  kind = 'warning',
  Icon,
  action,
}: NoticeProps) {
  const colors = useColors();
  const { foreground, container } = {
    warning: colors.severity.medium,
    success: colors.severity.low,
    neutral: { foreground: colors.textMuted, container: colors.surfaceMuted },
  }[kind];
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[
        commonStyles.splitRow,
        styles.notice,
        { backgroundColor: container },
      ]}
    >
      <View style={[commonStyles.tightRow, styles.message]}>
        {Icon && <Icon size={18} color={foreground} />}
        <Typography
          variant="caption"
          color={foreground}
          style={commonStyles.fill}
        >
          {message}
        </Typography>
      </View>
      {action && (
        <Touchable hitSlop={14} onPress={() => action.onPress()}>
          <Typography variant="label" color={colors.primary}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.input,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
