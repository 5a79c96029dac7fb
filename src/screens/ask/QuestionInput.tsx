import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { Topic } from '../../api/types';
import { Typography } from '../../components/Typography';
import { TOPICS } from '../../content/topics';
import { radius, spacing } from '../../theme/layout';
import { textStyles } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import {
  cleanQuestionText,
  countCharacters,
  QUESTION_LENGTH,
} from '../../utils/validation';

interface QuestionInputProps {
  topic: Topic;
  text: string;
  isEditable: boolean;
  onChangeText: (text: string) => void;
}

/** Has no `maxLength`, which would silently cut the end off a long pasted text. */
export function QuestionInput({
  topic,
  text,
  isEditable,
  onChangeText,
}: QuestionInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(cleanQuestionText(text));
  const isTooLong = length > QUESTION_LENGTH.max;
  const idleBorderColor = isFocused ? colors.primary : colors.inputBorder;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: isTooLong ? colors.danger : idleBorderColor,
        },
      ]}
    >
      <TextInput
        multiline
        aria-label="Tu pregunta"
        value={text}
        readOnly={!isEditable}
        placeholder={`Por ejemplo: ${TOPICS[topic].placeholder}`}
        placeholderTextColor={colors.textMuted}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[textStyles.body, styles.input, { color: colors.text }]}
      />
      <Typography
        aria-label={`${length} de ${QUESTION_LENGTH.max} caracteres`}
        variant="caption"
        color={isTooLong ? colors.danger : colors.textMuted}
        align="right"
        style={styles.counter}
      >
        {length} / {QUESTION_LENGTH.max}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.input },
  input: {
    minHeight: 120,
    // Longer text scrolls inside the field, which keeps the caret above the keyboard.
    maxHeight: 168,
    paddingHorizontal: spacing.lg,
    marginTop: 14,
    paddingTop: 0,
    paddingBottom: 0,
    verticalAlign: 'top',
  },
  counter: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
