import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../api/types';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { describePlan } from '../../content/plan';
import { commonStyles, radius } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

export function AccountCard({ account }: { account: Account }) {
  const colors = useColors();
  return (
    <Card style={commonStyles.row}>
      <View
        aria-hidden
        style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}
      >
        {account.email ? (
          <Typography variant="title" color={colors.primary}>
            {[...account.email][0].toUpperCase()}
          </Typography>
        ) : (
          <UserRound size={26} color={colors.primary} />
        )}
      </View>
      <View style={commonStyles.fill}>
        <Typography variant="bodyStrong">
          {account.email ?? 'Cuenta de Apple'}
        </Typography>
        <Typography variant="caption" isMuted>
          {describePlan(account)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
