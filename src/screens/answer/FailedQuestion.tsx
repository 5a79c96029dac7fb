import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import type { FailureCode, Question } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ChargeButton } from '../../components/ChargeButton';
import { StatusMessage } from '../../components/StatusMessage';
import { describeError } from '../../content/errorMessages';
import { useRetryQuestionMutation } from '../../hooks/useQuestionMutations';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

const FAILURE_MESSAGES: Record<FailureCode, string> = {
  timeout: 'La respuesta ha tardado demasiado.',
  bad_output: 'La respuesta ha llegado incompleta y la hemos descartado.',
  model_error: 'El servicio de respuestas ha fallado.',
  unanswerable:
    'No hemos entendido la pregunta. Añade algún detalle y comprueba que el tema es el adecuado.',
};

interface FailedQuestionProps {
  question: Question;
  /** A safety banner takes the illustration's space. */
  hasBanner: boolean;
}

export function FailedQuestion({ question, hasBanner }: FailedQuestionProps) {
  const colors = useColors();
  const navigation = useNavigation();
  const { mutate, isPending, error } = useRetryQuestionMutation(question.id);
  // Repeating an unanswerable question would fail in the same way.
  const leadsWithEdit = question.errorCode === 'unanswerable';

  // The server may be answering, and charging for, a retry whose response was lost.
  // Only another retry is then safe: an edit would be a second question.
  const isRetryUnconfirmed = hasErrorCode(error, 'unreachable');

  const retryButton = (
    <ChargeButton
      verb="Reintentar"
      cost={question.cost}
      variant={leadsWithEdit ? 'text' : 'primary'}
      Icon={leadsWithEdit ? undefined : RotateCw}
      progressLabel={isPending ? 'Enviando…' : undefined}
      errorMessage={error ? describeError(error) : undefined}
      onPress={mutate}
    />
  );
  const editButton = (
    <Button
      label="Editar la pregunta"
      isDisabled={isPending || isRetryUnconfirmed}
      variant={leadsWithEdit ? 'primary' : 'text'}
      Icon={leadsWithEdit ? Pencil : undefined}
      onPress={() =>
        navigation.navigate('Ask', {
          topic: question.topic,
          editedQuestionId: question.id,
        })
      }
    />
  );

  return (
    <>
      <StatusMessage
        picture={hasBanner ? undefined : question.topic}
        title="No hemos podido responder"
        description={FAILURE_MESSAGES[question.errorCode ?? 'model_error']}
      >
        {!isRetryUnconfirmed && (
          <Badge
            label="No se ha gastado ningún crédito"
            Icon={ShieldCheck}
            tone={colors.severity.low}
          />
        )}
      </StatusMessage>
      <View style={styles.actions}>
        {leadsWithEdit ? editButton : retryButton}
        {leadsWithEdit ? retryButton : editButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
