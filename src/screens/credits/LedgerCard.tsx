// The slices of one card, separate so that a virtualized list can render its rows.
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { LedgerEntry } from '../../api/types';
import { Notice } from '../../components/Notice';
import { SkeletonBar } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useIsOnline } from '../../hooks/useIsOnline';
import { commonStyles, radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { formatDelta } from '../../utils/credits';
import { formatDateTime } from '../../utils/dates';

const REASON_LABELS: Record<LedgerEntry['reason'], string> = {
  signup: 'Créditos de bienvenida',
  pro_grant: 'Créditos Pro del mes',
  pro_expire: 'Créditos Pro caducados',
  question: 'Pregunta',
};

function Slice({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  return (
    <View
      style={[styles.slice, { backgroundColor: useColors().surface }, style]}
    >
      {children}
    </View>
  );
}

interface MovementProps {
  label: string;
  detail: string;
  delta: number;
  style?: StyleProp<ViewStyle>;
}

function Movement({ label, detail, delta, style }: MovementProps) {
  const colors = useColors();
  return (
    <View
      accessible
      style={[
        commonStyles.row,
        styles.movement,
        { borderColor: colors.border },
        style,
      ]}
    >
      <View style={commonStyles.fill}>
        <Typography variant="bodyStrong">{label}</Typography>
        <Typography variant="caption" isMuted>
          {detail}
        </Typography>
      </View>
      <Typography
        variant="bodyStrong"
        color={delta > 0 ? colors.severity.low.foreground : colors.text}
      >
        {formatDelta(delta)}
      </Typography>
    </View>
  );
}

export function LedgerHeader({ reservedCredits }: { reservedCredits: number }) {
  return (
    <Slice style={styles.top}>
      <Typography role="heading" variant="heading">
        Movimientos
      </Typography>
      {reservedCredits > 0 && (
        <Movement
          label="En reserva"
          detail="Solo se cobra si hay respuesta"
          delta={-reservedCredits}
          style={styles.bottomBorder}
        />
      )}
    </Slice>
  );
}

export function LedgerRow({
  entry,
  isFirst,
}: {
  entry: LedgerEntry;
  isFirst: boolean;
}) {
  return (
    <Slice>
      <Movement
        label={REASON_LABELS[entry.reason]}
        detail={formatDateTime(entry.createdAt)}
        delta={entry.delta}
        style={!isFirst && styles.topBorder}
      />
    </Slice>
  );
}

export function LedgerPlaceholder({
  hasError,
  onRetry,
}: {
  hasError: boolean;
  onRetry: () => void;
}) {
  const isOnline = useIsOnline();

  function renderContent() {
    if (!isOnline) {
      return (
        <Typography isMuted>Los verás cuando vuelva la conexión.</Typography>
      );
    }
    if (hasError) {
      return (
        <Notice
          message="No se han podido cargar."
          action={{ label: 'Reintentar', onPress: onRetry }}
        />
      );
    }
    return (
      <>
        <SkeletonBar width="55%" height={18} />
        <SkeletonBar width="30%" height={12} />
      </>
    );
  }

  return (
    <Slice style={[commonStyles.stack, styles.movement]}>
      {renderContent()}
    </Slice>
  );
}

export function LedgerFooter() {
  return <Slice style={styles.bottom} />;
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: spacing.xl },
  top: {
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    height: radius.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  movement: { paddingVertical: spacing.md },
  topBorder: { borderTopWidth: 1 },
  bottomBorder: { borderBottomWidth: 1 },
});
