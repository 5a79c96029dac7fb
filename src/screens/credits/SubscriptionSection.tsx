import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../api/types';
import { Button } from '../../components/Button';
import { ManageSubscriptionError } from '../../components/ManageSubscriptionError';
import { Notice, type NoticeProps } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { EXPIRY_STATEMENT } from '../../content/plan';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  type StoreOutcome,
  useManageSubscriptionMutation,
  useStoreMutation,
} from '../../hooks/useSubscription';
import { commonStyles, spacing } from '../../theme/layout';
import { OfferCard } from './OfferCard';

const OUTCOME_NOTICES: Record<StoreOutcome, NoticeProps | null> = {
  subscribed: {
    kind: 'success',
    Icon: CircleCheck,
    message: '¡Ya tienes Atino Pro! Tus créditos están listos.',
  },
  restored: {
    kind: 'success',
    Icon: CircleCheck,
    message: 'Compra restaurada. Tu suscripción está al día.',
  },
  cancelled: null,
  nothingToRestore: {
    kind: 'neutral',
    message: 'No hay ninguna suscripción activa que restaurar.',
  },
  storeFailed: {
    message:
      'La tienda no ha podido completar la operación. Tu plan no ha cambiado.',
  },
  inUse: {
    message:
      'Esta suscripción ya está en otra cuenta de Atino. Entra con esa cuenta para usarla.',
  },
  rejected: {
    message: 'No hemos podido comprobar la compra. Tu plan no ha cambiado.',
  },
  unverified: {
    message:
      'La tienda tiene tu compra, pero aún no hemos podido activarla. Pulsa «Restaurar compra»: no se te cobrará otra vez.',
  },
};

export function SubscriptionSection({ account }: { account: Account }) {
  const isOnline = useIsOnline();
  const manage = useManageSubscriptionMutation();
  const {
    mutate,
    isPending,
    variables: action,
    data: outcome,
  } = useStoreMutation();
  const notice = outcome && OUTCOME_NOTICES[outcome];
  return (
    <View style={commonStyles.stack}>
      {account.plan === 'pro' ? (
        <>
          <Typography variant="caption" isMuted style={styles.statement}>
            Los créditos Pro se gastan primero. {EXPIRY_STATEMENT}
          </Typography>
          <Button
            variant="secondary"
            label="Gestionar suscripción"
            Icon={ArrowUpRight}
            onPress={manage.mutate}
          />
          {manage.isError && <ManageSubscriptionError />}
        </>
      ) : (
        <OfferCard
          allowance={account.proAllowance}
          isPurchasing={isPending && action === 'subscribe'}
          isDisabled={isPending}
          onSubscribe={() => mutate('subscribe')}
        />
      )}
      {notice && <Notice {...notice} />}
      <Button
        variant="text"
        label="Restaurar compra"
        isLoading={isPending && action === 'restore'}
        isDisabled={isPending || !isOnline}
        onPress={() => mutate('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { paddingHorizontal: spacing.xs },
});
