import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ManageSubscriptionError } from '../../components/ManageSubscriptionError';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { describeError } from '../../content/errorMessages';
import { useSessionManager } from '../../contexts/SessionContext';
import { useUser } from '../../contexts/UserContext';
import { useManageSubscriptionMutation } from '../../hooks/useSubscription';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  balance: number;
  onRequestClose: () => void;
}

function describeLoss(balance: number): string {
  if (balance === 0) {
    return 'tus preguntas y tus fotos';
  }
  return `tus preguntas, tus fotos y ${
    balance === 1 ? 'el crédito que te queda' : `tus ${balance} créditos`
  }`;
}

export function DeleteAccountSheet({
  isVisible,
  balance,
  onRequestClose,
}: DeleteAccountSheetProps) {
  const sessionManager = useSessionManager();
  const user = useUser();
  const [step, setStep] = useState<1 | 2>(1);
  const manage = useManageSubscriptionMutation();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => sessionManager.deleteAccount(user),
  });

  function restart() {
    setStep(1);
    reset();
  }

  return (
    <Sheet
      isVisible={isVisible}
      overline={`Paso ${step} de 2`}
      title={step === 1 ? '¿Borrar tu cuenta?' : 'Última confirmación'}
      onRequestClose={() => !isPending && onRequestClose()}
      onClosed={restart}
    >
      {step === 1 ? (
        <>
          <Typography isMuted>
            Se borrarán {describeLoss(balance)}. No se puede deshacer.
          </Typography>
          <Notice
            message="Borrar la cuenta no cancela la suscripción."
            action={{ label: 'Gestionar suscripción', onPress: manage.mutate }}
          />
          {manage.isError && <ManageSubscriptionError />}
          <Button
            variant="danger"
            label="Continuar"
            onPress={() => setStep(2)}
          />
          <Button
            variant="secondary"
            label="Cancelar"
            onPress={onRequestClose}
          />
        </>
      ) : (
        // The buttons swap positions, so that a double tap on "Continuar" deletes nothing.
        <>
          <Typography isMuted>
            Lo borraremos todo ahora mismo y no podremos recuperarlo.
          </Typography>
          {error && (
            <Notice
              message={`No se ha podido borrar la cuenta. ${describeError(
                error,
              )}`}
            />
          )}
          <Button
            variant="secondary"
            label="Conservar mi cuenta"
            isDisabled={isPending}
            onPress={onRequestClose}
          />
          <Button
            variant="danger"
            label="Borrar definitivamente"
            isLoading={isPending}
            onPress={mutate}
          />
        </>
      )}
    </Sheet>
  );
}
