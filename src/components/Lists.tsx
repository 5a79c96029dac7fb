import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { commonStyles, radius } from '../theme/layout';
import { fonts } from '../theme/typography';
import { RichText } from './RichText';
import { Typography } from './Typography';

interface ListProps {
  items: string[];
  textColor?: string;
}

export function NumberedList({
  items,
  tone,
  textColor,
}: ListProps & { tone: Tone }) {
  return items.map((item, index) => (
    <View key={index} accessible style={commonStyles.topRow}>
      <View style={[styles.circle, { backgroundColor: tone.container }]}>
        <Typography
          variant="label"
          color={tone.foreground}
          maxFontSizeMultiplier={1.3}
          style={styles.number}
        >
          {index + 1}
        </Typography>
      </View>
      <RichText
        color={textColor}
        style={[commonStyles.fill, styles.alignedText]}
      >
        {item}
      </RichText>
    </View>
  ));
}

export function IconList({
  items,
  Icon,
  iconColor,
  textColor,
}: ListProps & { Icon: LucideIcon; iconColor: string }) {
  return items.map((item, index) => (
    <View key={index} style={commonStyles.topRow}>
      <View style={styles.alignedIcon}>
        <Icon size={18} color={iconColor} />
      </View>
      <RichText color={textColor} style={commonStyles.fill}>
        {item}
      </RichText>
    </View>
  ));
}

const styles = StyleSheet.create({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  number: { fontFamily: fonts.bold },
  alignedText: { paddingTop: 2 },
  alignedIcon: { paddingTop: 3 },
});
