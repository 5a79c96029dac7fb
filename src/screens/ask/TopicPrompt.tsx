import { StyleSheet, View } from 'react-native';

import type { Topic } from '../../api/types';
import { Card } from '../../components/Card';
import { TopicIllustration } from '../../components/illustrations/TopicIllustration';
import { Typography } from '../../components/Typography';
import { TOPICS } from '../../content/topics';
import { commonStyles, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

export function TopicPrompt({ topic }: { topic: Topic }) {
  const { container, foreground } = useColors().topic[topic];
  return (
    <Card tint={container} style={styles.card}>
      <View style={[commonStyles.fill, commonStyles.tightStack]}>
        <Typography role="heading" variant="title">
          {TOPICS[topic].prompt}
        </Typography>
        <Typography variant="caption" color={foreground}>
          {TOPICS[topic].hint}
        </Typography>
      </View>
      <View style={styles.picture}>
        <TopicIllustration topic={topic} width="100%" height={84} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
    paddingRight: spacing.md,
  },
  picture: { width: '32%' },
});
