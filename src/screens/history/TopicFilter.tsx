import { ScrollView, StyleSheet } from 'react-native';

import type { Topic } from '../../api/types';
import { Chip } from '../../components/Chip';
import { TOPIC_ICONS } from '../../components/TopicIcon';
import { TOPIC_ORDER, TOPICS } from '../../content/topics';
import { SCREEN_PADDING, spacing } from '../../theme/layout';

interface TopicFilterProps {
  selectedTopic?: Topic;
  onSelect: (topic?: Topic) => void;
}

export function TopicFilter({ selectedTopic, onSelect }: TopicFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filtrar por tema"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="Todo"
        isSelected={!selectedTopic}
        onPress={() => onSelect(undefined)}
      />
      {TOPIC_ORDER.map(topic => (
        <Chip
          key={topic}
          label={TOPICS[topic].name}
          Icon={TOPIC_ICONS[topic]}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
