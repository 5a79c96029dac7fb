import { StyleSheet, View } from 'react-native';

import type { Topic } from '../../api/types';
import { TopicIllustration } from '../../components/illustrations/TopicIllustration';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { TOPICS } from '../../content/topics';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { useIsNarrow } from '../../theme/useIsNarrow';

export function TopicTile({
  topic,
  onPress,
}: {
  topic: Topic;
  onPress: () => void;
}) {
  const { container, foreground } = useColors().topic[topic];
  const { name, tagline } = TOPICS[topic];
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={`${name}. ${tagline}`}
      onPress={onPress}
      style={[
        styles.tile,
        isNarrow && styles.narrowTile,
        { backgroundColor: container },
      ]}
    >
      <View style={styles.pictureArea}>
        <View style={styles.picture}>
          <TopicIllustration topic={topic} width="100%" height="100%" />
        </View>
      </View>
      <Typography variant="heading" maxFontSizeMultiplier={1.3}>
        {name}
      </Typography>
      <Typography
        variant="caption"
        color={foreground}
        style={isNarrow && styles.narrowTagline}
      >
        {tagline}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: 14,
    borderRadius: radius.card,
  },
  narrowTile: { paddingLeft: 10, paddingRight: 2 },
  narrowTagline: { fontSize: 12 },
  pictureArea: { flexGrow: 1, minHeight: 60, marginBottom: spacing.xs },
  picture: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '80%' },
});
