import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';

export function IconTile({ Icon, tone }: { Icon: LucideIcon; tone: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tone.container }]}>
      <Icon size={22} color={tone.foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
});
