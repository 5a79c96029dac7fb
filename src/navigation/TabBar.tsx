import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_ROLE, Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { radius, SCREEN_PADDING, shadows, spacing } from '../theme/layout';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useColors } from '../theme/useColors';

const HEIGHT = 64;

const TABS: Record<string, { label: string; Icon: LucideIcon }> = {
  Home: { label: 'Inicio', Icon: House },
  History: { label: 'Historial', Icon: History },
  Profile: { label: 'Perfil', Icon: UserRound },
};

function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that keeps a tab's content clear of the floating bar. */
export function useTabBarPadding(): number {
  return useBottomOffset() + HEIGHT + spacing.lg;
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const colors = useColors();
  const bottom = useBottomOffset();
  return (
    <>
      <View
        style={[
          styles.backdrop,
          { height: bottom + HEIGHT / 2, backgroundColor: colors.background },
        ]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            bottom,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const { label, Icon } = TABS[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? colors.onPrimary : colors.textMuted;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              style={[
                styles.tab,
                isSelected && { backgroundColor: colors.primary },
              ]}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(route.name);
              }}
            >
              <Icon size={20} color={color} />
              <Typography
                variant="label"
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Hides the content that scrolls between the bar and the screen's edge.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    height: HEIGHT,
    flexDirection: 'row',
    padding: 6,
    borderWidth: 1,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
  },
});
