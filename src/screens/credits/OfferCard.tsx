import Check from 'lucide-react-native/icons/check';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconList } from '../../components/Lists';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { OFFLINE_TITLE } from '../../content/errorMessages';
import { EXPIRY_STATEMENT, PLAN_NAMES } from '../../content/plan';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfferQuery } from '../../hooks/useSubscription';
import { useColors } from '../../theme/useColors';
import { formatCredits } from '../../utils/credits';

const BENEFITS = [
  'Para los seis temas',
  'Solo gastas si hay respuesta',
  'Cancela cuando quieras',
];

interface OfferCardProps {
  allowance: number;
  isPurchasing: boolean;
  isDisabled: boolean;
  onSubscribe: () => void;
}

export function OfferCard({
  allowance,
  isPurchasing,
  isDisabled,
  onSubscribe,
}: OfferCardProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { data: offer, isError, refetch } = useOfferQuery();

  function renderAction() {
    if (!isOnline) {
      return (
        <Notice
          kind="neutral"
          message={`${OFFLINE_TITLE}. Conéctate para suscribirte.`}
        />
      );
    }
    if (isError) {
      return (
        <Notice
          message="La tienda no está disponible ahora."
          action={{ label: 'Reintentar', onPress: refetch }}
        />
      );
    }
    const idleLabel = offer
      ? `Suscribirme · ${offer.price}/mes`
      : 'Consultando el precio…';
    return (
      <Button
        variant="accent"
        label={isPurchasing ? 'Completando la compra…' : idleLabel}
        isLoading={isPurchasing || !offer}
        isDisabled={isDisabled}
        onPress={onSubscribe}
      />
    );
  }

  return (
    <Card tint={colors.hero}>
      <Typography variant="overline" color={colors.accent}>
        {PLAN_NAMES.pro}
      </Typography>
      <Typography role="heading" variant="title" color={colors.onHero}>
        {formatCredits(allowance)} cada mes
      </Typography>
      <IconList
        items={BENEFITS}
        Icon={Check}
        iconColor={colors.accent}
        textColor={colors.onHero}
      />
      {renderAction()}
      <Typography variant="caption" color={colors.onHeroMuted}>
        Se renueva cada mes. {EXPIRY_STATEMENT}
      </Typography>
    </Card>
  );
}
