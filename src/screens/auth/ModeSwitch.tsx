import { StyleSheet, View } from 'react-native';

import { TAB_ROLE, Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { radius, spacing } from '../../theme/layout';
import { useColors, useIsDarkMode } from '../../theme/useColors';

interface ModeSwitchProps {
  isNewAccount: boolean;
  onChange: (isNewAccount: boolean) => void;
}

export function getModeLabel(isNewAccount: boolean): string {
  return isNewAccount ? 'Crear cuenta' : 'Iniciar sesión';
}

export function ModeSwitch({ isNewAccount, onChange }: ModeSwitchProps) {
  const colors = useColors();
  // The selected segment is the lighter one in both schemes.
  const [trackColor, selectedColor] = useIsDarkMode()
    ? [colors.surface, colors.border]
    : [colors.surfaceMuted, colors.surface];
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      {[false, true].map(option => (
        <Touchable
          key={getModeLabel(option)}
          role={TAB_ROLE}
          aria-selected={option === isNewAccount}
          hitSlop={spacing.xs}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            option === isNewAccount && { backgroundColor: selectedColor },
          ]}
        >
          <Typography
            variant="label"
            isMuted={option !== isNewAccount}
            align="center"
          >
            {getModeLabel(option)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.sheet,
  },
  segment: {
    flex: 1,
    minHeight: 44,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.sheet - spacing.xs,
  },
});
