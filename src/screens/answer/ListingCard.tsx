import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { SECTION_TITLES } from '../../content/answerLabels';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStyles, radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { formatPrice } from '../../utils/price';

const COPIED_LABEL = 'Anuncio copiado';
const COPIED_DURATION_MS = 2500;

export function ListingCard({ askPrice, listingText }: Schemas['SellExtras']) {
  const colors = useColors();
  const { sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? COPIED_LABEL : undefined);

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(() => setIsCopied(false), COPIED_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  function copyListing() {
    sharing.copyText(listingText);
    setIsCopied(true);
  }

  return (
    <Card>
      <View style={commonStyles.splitRow}>
        <Typography role="heading" variant="heading">
          {SECTION_TITLES.listing}
        </Typography>
        <Badge
          label={`Pide ${formatPrice(askPrice)}`}
          tone={colors.topic.sell}
        />
      </View>
      <View style={[styles.listing, { backgroundColor: colors.surfaceMuted }]}>
        <Typography selectable>{listingText}</Typography>
      </View>
      {/\[.+\]/.test(listingText) && (
        <Typography variant="caption" isMuted>
          Completa lo que va entre corchetes antes de publicarlo.
        </Typography>
      )}
      <Button
        label={isCopied ? COPIED_LABEL : 'Copiar anuncio'}
        Icon={isCopied ? Check : Copy}
        onPress={copyListing}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  listing: { padding: spacing.lg, borderRadius: radius.input },
});
