import { StyleSheet, View } from 'react-native';

import type { Account } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { PLAN_NAMES } from '../../content/plan';
import { commonStyles, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { formatCredits } from '../../utils/credits';
import { formatLongDate } from '../../utils/dates';

function BalanceRow({
  label,
  detail,
  value,
}: {
  label: string;
  detail: string;
  value: number;
}) {
  const colors = useColors();
  return (
    <View
      accessible
      style={[commonStyles.row, styles.row, { borderColor: colors.border }]}
    >
      <View style={commonStyles.fill}>
        <Typography variant="bodyStrong">{label}</Typography>
        <Typography variant="caption" isMuted>
          {detail}
        </Typography>
      </View>
      <Typography variant="heading">{value}</Typography>
    </View>
  );
}

export function BalanceCard({ account }: { account: Account }) {
  const colors = useColors();
  const { balance, plan, proPeriodEnd } = account;
  return (
    <Card>
      <View>
        <View style={commonStyles.splitRow}>
          <Typography role="heading" variant="overline" isMuted>
            Tu saldo
          </Typography>
          <Badge
            label={PLAN_NAMES[plan]}
            tone={{
              foreground: colors.primary,
              container: colors.primaryContainer,
            }}
          />
        </View>
        <View
          accessible
          aria-label={formatCredits(balance)}
          style={styles.amount}
        >
          <Typography variant="figure">{balance}</Typography>
          <Typography variant="heading" isMuted>
            {balance === 1 ? 'crédito' : 'créditos'}
          </Typography>
        </View>
        <Typography variant="caption" isMuted>
          Una pregunta cuesta 1 crédito; con foto, 2.
          {plan === 'free' && ' Los créditos gratuitos no caducan.'}
        </Typography>
      </View>
      {plan === 'pro' && proPeriodEnd && (
        <>
          <BalanceRow
            label="Créditos Pro"
            detail={`Se renuevan el ${formatLongDate(proPeriodEnd)}`}
            value={account.proCredits}
          />
          <BalanceRow
            label="Créditos gratuitos"
            detail="No caducan"
            value={account.freeCredits}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  row: { paddingTop: spacing.md, borderTopWidth: 1 },
});
