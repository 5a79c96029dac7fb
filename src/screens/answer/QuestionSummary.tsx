import { useState } from 'react';
import { View } from 'react-native';

import type { Question } from '../../api/types';
import { TopicIcon } from '../../components/TopicIcon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { commonStyles } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { formatCredits, formatReservedCredits } from '../../utils/credits';
import { formatDateTime } from '../../utils/dates';
import { QuestionPhoto } from './QuestionPhoto';

// A longer question is folded, so that the answer starts on the first screen.
const MAX_UNFOLDED_LENGTH = 160;
const FOLDED_LINE_COUNT = 3;

function describeCharge({ status, cost, createdAt }: Question): string {
  const date = formatDateTime(createdAt);
  return {
    pending: `${date} · ${formatReservedCredits(cost)}`,
    answered: `${date} · ${formatCredits(cost)}`,
    failed: date,
  }[status];
}

export function QuestionSummary({ question }: { question: Question }) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFoldable =
    question.text.length > MAX_UNFOLDED_LENGTH ||
    question.text.split('\n').length > FOLDED_LINE_COUNT;
  const details = (
    <View style={commonStyles.tightStack}>
      <Typography
        isMuted
        numberOfLines={
          isFoldable && !isExpanded ? FOLDED_LINE_COUNT : undefined
        }
      >
        «{question.text}»
      </Typography>
      <View style={commonStyles.splitRow}>
        <Typography variant="caption" isMuted>
          {describeCharge(question)}
        </Typography>
        {isFoldable && (
          <Typography variant="label" color={colors.primary}>
            {isExpanded ? 'Ver menos' : 'Ver más'}
          </Typography>
        )}
      </View>
    </View>
  );
  return (
    <View style={commonStyles.topRow}>
      {question.photoId ? (
        <QuestionPhoto photoId={question.photoId} />
      ) : (
        <TopicIcon topic={question.topic} />
      )}
      <View style={commonStyles.fill}>
        {isFoldable ? (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            {details}
          </Touchable>
        ) : (
          details
        )}
      </View>
    </View>
  );
}
