import { useIsMutating } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Keyboard, StyleSheet, View } from 'react-native';

import { mutationKeys } from '../../api/queryKeys';
import { ChargeButton } from '../../components/ChargeButton';
import { CreditChip } from '../../components/CreditChip';
import { BackHeader } from '../../components/Header';
import { Screen, screenStyles } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { SITUATIONS } from '../../content/safetyGuides';
import { TOPICS } from '../../content/topics';
import { useUser } from '../../contexts/UserContext';
import { useDraft } from '../../hooks/useDraft';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSendDraftMutation } from '../../hooks/useSendDraftMutation';
import type { ScreenProps } from '../../navigation/types';
import type { SendResult } from '../../session/sendDraft';
import type { Draft } from '../../storage/DraftStore';
import { commonStyles, MIN_TOUCH_TARGET, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { getQuestionCost } from '../../utils/credits';
import { validateQuestionText } from '../../utils/validation';
import { describeSendError } from './describeSendError';
import { PhotoField } from './PhotoField';
import { QuestionInput } from './QuestionInput';
import { TopicPrompt } from './TopicPrompt';

export function AskScreen({ navigation, route }: ScreenProps<'Ask'>) {
  const { topic, editedQuestionId } = route.params;
  const colors = useColors();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { questions } = useUser();
  const draftId = editedQuestionId ?? topic;
  const [draft, updateDraft] = useDraft(
    draftId,
    (editedQuestionId && questions.find(editedQuestionId)?.text) ?? '',
  );
  const { send, isSending, error, reset } = useSendDraftMutation(draftId);
  const isPreparingPhoto =
    useIsMutating({ mutationKey: mutationKeys.pickPhoto }) > 0;
  const disabledReason = isPreparingPhoto
    ? 'Espera a que la foto esté lista.'
    : validateQuestionText(draft.text);
  const progressLabel =
    draft.photo?.id === null ? 'Subiendo la foto…' : 'Enviando…';

  function changeDraft(changes: Partial<Draft>) {
    updateDraft(changes);
    reset();
  }

  function openAnswer(result: SendResult) {
    Keyboard.dismiss();
    // Leaves only the tabs behind, even if the user opened another screen during the send.
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        { key: tabsRoute.key, name: 'Tabs' },
        { name: 'Answer', params: result },
      ],
    });
  }

  const footer = (
    <View style={screenStyles.footer}>
      <ChargeButton
        verb="Preguntar"
        cost={getQuestionCost(draft.photo !== null)}
        isPhotoRemovable={draft.photo !== null}
        mayBePaid={draft.isUnconfirmed}
        isDisabled={disabledReason !== undefined}
        progressLabel={isSending ? progressLabel : undefined}
        errorMessage={error ? describeSendError(error) : undefined}
        onPress={() => send({ draftId, draft, topic }, openAnswer)}
      />
      {(disabledReason !== undefined || !isKeyboardVisible) && (
        <Typography variant="caption" isMuted align="center">
          {disabledReason ?? 'Si falla, no se gasta ningún crédito.'}
        </Typography>
      )}
    </View>
  );

  return (
    <Screen
      footer={footer}
      header={
        <BackHeader title={TOPICS[topic].name}>
          <CreditChip />
        </BackHeader>
      }
    >
      {!isKeyboardVisible && <TopicPrompt topic={topic} />}
      <QuestionInput
        topic={topic}
        text={draft.text}
        isEditable={!isSending}
        onChangeText={text => changeDraft({ text })}
      />
      <PhotoField
        photo={draft.photo}
        isEditable={!isSending}
        onChange={photo => changeDraft({ photo })}
      />
      <View style={[commonStyles.tightRow, styles.note]}>
        <ShieldCheck size={18} color={colors.textMuted} />
        <Typography variant="caption" isMuted style={commonStyles.fill}>
          Te responde una IA. Tu texto y tu foto solo se usan para responderte.
        </Typography>
      </View>
      {SITUATIONS[topic].length > 0 && (
        <Touchable
          style={[commonStyles.tightRow, styles.note, styles.link]}
          onPress={() => navigation.navigate('Safety', { topic })}
        >
          <TriangleAlert size={18} color={colors.danger} />
          <Typography
            variant="label"
            color={colors.danger}
            style={commonStyles.shrink}
          >
            ¿Hay peligro ahora?
          </Typography>
        </Touchable>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.md,
    alignSelf: 'flex-start',
  },
});
