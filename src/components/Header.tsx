import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, SCREEN_PADDING, spacing } from '../theme/layout';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

export function HeaderBar({ children }: PropsWithChildren) {
  return <View style={[commonStyles.row, styles.bar]}>{children}</View>;
}

/** The header of a pushed screen. `children` are its actions. */
export function BackHeader({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        label="Volver"
        Icon={ChevronLeft}
        onPress={navigation.goBack}
      />
      <View style={commonStyles.fill}>
        {title !== undefined && (
          <Typography
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Typography>
        )}
      </View>
      {children}
    </HeaderBar>
  );
}

export function TabHeader({ title }: { title: string }) {
  return (
    <HeaderBar>
      <Typography role="heading" variant="display">
        {title}
      </Typography>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
