import { useNavigation } from '@react-navigation/native';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { StyleSheet, View } from 'react-native';

import { useAccountQuery } from '../hooks/useAccountQuery';
import { radius, spacing } from '../theme/layout';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { formatCredits } from '../utils/credits';
import { SkeletonBar } from './Skeleton';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export function CreditChip() {
  const colors = useColors();
  const navigation = useNavigation();
  const { data: account } = useAccountQuery();
  return (
    <Touchable
      aria-label={
        account ? `Saldo: ${formatCredits(account.balance)}` : 'Saldo'
      }
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Credits')}
      style={[
        styles.chip,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={[styles.coin, { backgroundColor: colors.accent }]}>
        <Sparkle size={13} strokeWidth={2.4} color={colors.onAccent} />
      </View>
      {account ? (
        <Typography variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatCredits(account.balance)}
        </Typography>
      ) : (
        <SkeletonBar width={68} height={12} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  coin: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
