import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet, View } from 'react-native';

import { useColors } from '../theme/useColors';

/** Shows an icon until the photo at `uri` covers it. */
export function PhotoThumbnail({ uri }: { uri?: string }) {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <ImageIcon size={24} color={colors.textMuted} />
      {uri !== undefined && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    overflow: 'hidden',
  },
});
