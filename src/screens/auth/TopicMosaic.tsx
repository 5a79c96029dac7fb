import { StyleSheet, View } from 'react-native';

import type { Topic } from '../../api/types';
import { TopicIllustration } from '../../components/illustrations/TopicIllustration';
import { TOPIC_ORDER } from '../../content/topics';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

const ROWS = [TOPIC_ORDER.slice(0, 3), TOPIC_ORDER.slice(3)];
const ARCHED_TOPICS: Topic[] = ['car', 'plants', 'sell'];

/** Takes the height that the screen has to spare. */
export function TopicMosaic() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.mosaic}>
      {ROWS.map(topics => (
        <View key={topics[0]} style={styles.row}>
          {topics.map(topic => (
            <View
              key={topic}
              style={[
                styles.tile,
                ARCHED_TOPICS.includes(topic) && styles.arch,
                { backgroundColor: colors.topic[topic].container },
              ]}
            >
              <View style={styles.picture}>
                <TopicIllustration topic={topic} width="100%" height="100%" />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 320,
    gap: 10,
    marginTop: spacing.md,
  },
  row: { flex: 1, flexDirection: 'row', gap: 10 },
  tile: { flex: 1, borderRadius: radius.card },
  arch: { borderTopLeftRadius: 56, borderTopRightRadius: 56 },
  picture: {
    position: 'absolute',
    top: '14%',
    bottom: '10%',
    left: '8%',
    right: '8%',
  },
});
