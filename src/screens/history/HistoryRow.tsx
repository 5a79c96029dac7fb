import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';

import type { Question } from '../../api/types';
import { Badge } from '../../components/Badge';
import { TopicIcon } from '../../components/TopicIcon';
import { Typography } from '../../components/Typography';
import { getAnswerLabels } from '../../content/answerLabels';
import { TOPICS } from '../../content/topics';
import type { Colors, Tone } from '../../theme/colors';
import { commonStyles, radius, spacing } from '../../theme/layout';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { formatTimeOrDate } from '../../utils/dates';

interface HistoryRowProps {
  question: Question;
  now: Date;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (question: Question) => void;
  /** Absent while the history is read-only. */
  onDelete?: (question: Question) => void;
}

const OPEN_ACTION = { name: 'activate', label: 'Abrir' };
const DELETE_ACTION = { name: 'delete', label: 'Borrar' };

function getStatusBadge(
  { status, answer, topic }: Question,
  colors: Colors,
): { label: string; tone: Tone } {
  if (!answer) {
    const label =
      status === 'pending' ? 'Preparando' : 'Sin respuesta · sin coste';
    return {
      label,
      tone: { foreground: colors.textMuted, container: colors.surfaceMuted },
    };
  }
  if (answer.severity === 'high' || answer.severity === 'urgent') {
    const level = getAnswerLabels(topic).levels[answer.severity];
    return {
      label: `Respondida · ${level}`,
      tone: colors.severity[answer.severity],
    };
  }
  return { label: 'Respondida', tone: colors.severity.low };
}

export const HistoryRow = memo(function Row({
  question,
  now,
  isFirst,
  isLast,
  onOpen,
  onDelete,
}: HistoryRowProps) {
  const colors = useColors();
  const swipeableRef = useRef<Swipeable>(null);
  const [firstLine] = question.text.split('\n');
  const date = formatTimeOrDate(question.createdAt, now);
  const badge = getStatusBadge(question, colors);

  function requestDeletion() {
    swipeableRef.current?.close();
    onDelete?.(question);
  }

  // Screen readers get the row's accessibility action instead of this button.
  const renderDeleteButton = () => (
    <View aria-hidden>
      <RectButton
        onPress={requestDeletion}
        style={[commonStyles.fill, { backgroundColor: colors.dangerFill }]}
      >
        <View style={styles.deleteButton}>
          <Trash size={20} color={colors.onDangerFill} />
          <Typography
            variant="label"
            color={colors.onDangerFill}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            Borrar
          </Typography>
        </View>
      </RectButton>
    </View>
  );

  return (
    <View
      style={[
        styles.frame,
        isFirst && styles.first,
        isLast ? styles.last : styles.separated,
        { borderColor: colors.border },
      ]}
    >
      <Swipeable
        ref={swipeableRef}
        enabled={onDelete !== undefined}
        overshootRight={false}
        renderRightActions={onDelete && renderDeleteButton}
      >
        <RectButton
          accessible={false}
          underlayColor={colors.text}
          onPress={() => onOpen(question)}
          style={{ backgroundColor: colors.surface }}
        >
          <View
            accessible
            accessibilityHint="Abre la pregunta"
            aria-label={`${
              TOPICS[question.topic].name
            }: ${firstLine}. ${date}. ${badge.label}`}
            accessibilityActions={
              onDelete ? [OPEN_ACTION, DELETE_ACTION] : [OPEN_ACTION]
            }
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === DELETE_ACTION.name
                ? requestDeletion()
                : onOpen(question)
            }
            style={[commonStyles.row, styles.content]}
          >
            <TopicIcon topic={question.topic} />
            <View style={[commonStyles.fill, commonStyles.tightStack]}>
              <Typography variant="bodyStrong" numberOfLines={1}>
                {firstLine}
              </Typography>
              <View style={styles.details}>
                <Typography variant="caption" isMuted>
                  {date}
                </Typography>
                <Badge isSmall {...badge} />
              </View>
            </View>
          </View>
        </RectButton>
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  separated: { borderBottomWidth: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  deleteButton: {
    flex: 1,
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
