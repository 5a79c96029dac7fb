import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { BackHeader } from '../../components/Header';
import { SafetyBanner } from '../../components/SafetyBanner';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { getHazardGuide, SITUATIONS } from '../../content/safetyGuides';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/layout';

export function SafetyScreen({ route }: ScreenProps<'Safety'>) {
  const { topic } = route.params;
  const situations = SITUATIONS[topic];
  const [selected, setSelected] = useState(situations[0]);
  return (
    <Screen header={<BackHeader title="¿Hay peligro ahora?" />}>
      {situations.length === 1 ? (
        <Typography variant="bodyStrong">{selected.label}</Typography>
      ) : (
        <View role="radiogroup" aria-label="Qué pasa" style={styles.options}>
          {situations.map(situation => (
            <Chip
              key={situation.hazard}
              label={situation.label}
              isSelected={situation === selected}
              onPress={() => setSelected(situation)}
            />
          ))}
        </View>
      )}
      <SafetyBanner guide={getHazardGuide(topic, selected.hazard)} />
      <Typography variant="caption" isMuted align="center">
        Primero, ponte a salvo. Estos pasos son gratis y están disponibles sin
        conexión.
      </Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
