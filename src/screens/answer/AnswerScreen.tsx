import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Question } from '../../api/types';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { DeleteQuestionSheet } from '../../components/DeleteQuestionSheet';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { SafetyBanner } from '../../components/SafetyBanner';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { Typography } from '../../components/Typography';
import { DISCLAIMER } from '../../content/answerLabels';
import { getSafetyGuide } from '../../content/safetyGuides';
import { TOPICS } from '../../content/topics';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuestionQuery } from '../../hooks/useQuestionQuery';
import type { ScreenProps } from '../../navigation/types';
import { SCREEN_PADDING, spacing } from '../../theme/layout';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { formatShareText } from '../../utils/shareText';
import { AnswerSections } from './AnswerSections';
import { FailedQuestion } from './FailedQuestion';
import { PendingQuestion } from './PendingQuestion';
import { QuestionSummary } from './QuestionSummary';

const STATUS_ANNOUNCEMENTS: Record<Question['status'], string> = {
  pending: 'Preparando respuesta.',
  answered: 'Respuesta lista.',
  failed: 'No hemos podido responder. No se ha gastado ningún crédito.',
};

function Disclaimer() {
  const colors = useColors();
  return (
    <View style={[styles.disclaimer, { borderColor: colors.border }]}>
      <Typography
        variant="caption"
        isMuted
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {DISCLAIMER}
      </Typography>
    </View>
  );
}

export function AnswerScreen({ navigation, route }: ScreenProps<'Answer'>) {
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const { question, isDeleted, error, refetch } = useQuestionQuery(
    route.params.questionId,
  );
  const [questionToDelete, setQuestionToDelete] = useState<Question>();
  const share = useMutation({
    mutationFn: (text: string) => sharing.shareText(text),
  });
  const guide = question && getSafetyGuide(question);
  const answer = question?.answer;
  useAnnouncement(
    question &&
      [guide?.title, STATUS_ANNOUNCEMENTS[question.status]]
        .filter(Boolean)
        .join('. '),
  );

  const header = (
    <BackHeader title={question && TOPICS[question.topic].name}>
      {answer && (
        <IconButton
          label="Compartir"
          Icon={Share}
          onPress={() => share.mutate(formatShareText(question, answer))}
        />
      )}
      {question && isOnline && (
        <IconButton
          label="Borrar"
          Icon={Trash}
          onPress={() => setQuestionToDelete(question)}
        />
      )}
    </BackHeader>
  );

  return (
    <>
      <Screen header={header} footer={<Disclaimer />}>
        {guide && <SafetyBanner guide={guide} />}
        {share.isError && (
          <Notice message="No se ha podido compartir. Inténtalo de nuevo." />
        )}
        {route.params.wasAlreadySent && (
          <Notice message="Esta pregunta ya se había enviado, así que no la repetimos. Tus cambios siguen en el borrador." />
        )}
        {question && <QuestionSummary question={question} />}
        {question?.status === 'pending' && (
          <PendingQuestion topic={question.topic}>
            <ConnectionNotice
              detail="Verás la respuesta en cuanto vuelva la red."
              error={error}
              onRetry={refetch}
            />
          </PendingQuestion>
        )}
        {question?.status === 'failed' && (
          <FailedQuestion question={question} hasBanner={guide !== undefined} />
        )}
        {answer && <AnswerSections question={question} answer={answer} />}
        {isDeleted && (
          <StatusMessage
            picture={Trash}
            title="Pregunta borrada"
            description="Esta pregunta ya no está en tu cuenta."
            action={{
              label: 'Ver el historial',
              onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
            }}
          />
        )}
        {!question && !isDeleted && (
          <LoadingState error={error} onRetry={refetch} />
        )}
      </Screen>
      {questionToDelete && (
        <DeleteQuestionSheet
          question={questionToDelete}
          onClosed={wasDeleted =>
            wasDeleted ? navigation.goBack() : setQuestionToDelete(undefined)
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
