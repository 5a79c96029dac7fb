import { useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { useRequestResetMutation } from '../../hooks/useAuthMutations';
import type { ScreenProps } from '../../navigation/types';
import { validateEmail } from '../../utils/validation';
import { EmailField } from './fields';
import { type FormErrors, hasErrors, toFormErrors } from './formErrors';
import { FormScreen } from './FormScreen';
import { NewPasswordForm } from './NewPasswordForm';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const [email, setEmail] = useState(route.params.email);
  const [errors, setErrors] = useState<FormErrors>({});
  const { mutate, isPending, isSuccess } = useRequestResetMutation();

  function requestCode() {
    const fieldErrors = { email: validateEmail(email) };
    setErrors(fieldErrors);
    if (!hasErrors(fieldErrors) && !isPending) {
      mutate(email.trim(), {
        onError: error => setErrors(toFormErrors(error)),
      });
    }
  }

  if (isSuccess) {
    return <NewPasswordForm email={email.trim()} />;
  }
  return (
    <FormScreen title="Recupera tu cuenta">
      <Typography isMuted>
        Te enviaremos un código para que elijas una contraseña nueva.
      </Typography>
      <EmailField
        value={email}
        error={errors.email}
        enterKeyHint="send"
        onChangeText={setEmail}
        onChange={() => setErrors({})}
        onSubmitEditing={requestCode}
      />
      {errors.form !== undefined && <Notice message={errors.form} />}
      <Button
        label="Enviar código"
        isLoading={isPending}
        onPress={requestCode}
      />
    </FormScreen>
  );
}
