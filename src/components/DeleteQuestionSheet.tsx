import { useState } from 'react';

import type { Question } from '../api/types';
import { describeError } from '../content/errorMessages';
import { useDeleteQuestionMutation } from '../hooks/useQuestionMutations';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface DeleteQuestionSheetProps {
  question: Question;
  /** Runs once the sheet is gone. */
  onClosed: (wasDeleted: boolean) => void;
}

const CREDIT_NOTES: Record<Question['status'], string> = {
  pending: 'Si aún no hay respuesta, no gastas ningún crédito.',
  answered: 'Los créditos gastados no se devuelven.',
  failed: 'No se puede deshacer.',
};

/** Opens when it mounts. */
export function DeleteQuestionSheet({
  question,
  onClosed,
}: DeleteQuestionSheetProps) {
  const [isCancelled, setIsCancelled] = useState(false);
  const { mutate, isPending, isSuccess, error } = useDeleteQuestionMutation();
  const cancel = () => setIsCancelled(!isPending);
  return (
    <Sheet
      isVisible={!isCancelled && !isSuccess}
      title="¿Borrar esta pregunta?"
      onRequestClose={cancel}
      onClosed={() => onClosed(isSuccess)}
    >
      <Typography variant="bodyStrong" numberOfLines={2}>
        «{question.text}»
      </Typography>
      <Typography isMuted>
        Se borrará todo su contenido
        {question.photoId ? ', también la foto' : ''}.{' '}
        {CREDIT_NOTES[question.status]}
      </Typography>
      {error && (
        <Notice message={`No se ha podido borrar. ${describeError(error)}`} />
      )}
      <Button
        variant="danger"
        label="Borrar pregunta"
        isLoading={isPending}
        onPress={() => mutate(question.id)}
      />
      <Button
        variant="secondary"
        label="Cancelar"
        isDisabled={isPending}
        onPress={cancel}
      />
    </Sheet>
  );
}
