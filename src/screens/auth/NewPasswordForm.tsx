import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import {
  useConfirmResetMutation,
  useRequestResetMutation,
} from '../../hooks/useAuthMutations';
import {
  RESET_CODE_LENGTH,
  validateNewPassword,
  validateResetCode,
} from '../../utils/validation';
import { PasswordField } from './fields';
import { type FormErrors, hasErrors, toFormErrors } from './formErrors';
import { FormScreen } from './FormScreen';

export function NewPasswordForm({ email }: { email: string }) {
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState<FormErrors>({});
  const confirmation = useConfirmResetMutation();
  const resend = useRequestResetMutation();
  const onError = (error: Error) => setErrors(toFormErrors(error));

  function submit() {
    const fieldErrors = {
      code: validateResetCode(code),
      password: validateNewPassword(password),
    };
    setErrors(fieldErrors);
    resend.reset();
    if (!hasErrors(fieldErrors) && !confirmation.isPending) {
      confirmation.mutate({ email, resetCode: code, password }, { onError });
    }
  }

  function resendCode() {
    setErrors({});
    resend.mutate(email, { onError, onSuccess: () => setCode('') });
  }

  return (
    <FormScreen title="Mira tu correo">
      <Typography isMuted>
        Si hay una cuenta con{' '}
        <Typography variant="bodyStrong">{email}</Typography>, te hemos enviado
        un código. Caduca en 15 minutos.
      </Typography>
      <TextField
        label={`Código de ${RESET_CODE_LENGTH} cifras`}
        Icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={errors.code}
        onChangeText={setCode}
        onChange={() => setErrors({ ...errors, code: undefined })}
      />
      <PasswordField
        isNew
        label="Contraseña nueva"
        value={password}
        error={errors.password}
        onChangeText={setPassword}
        onChange={() => setErrors({ ...errors, password: undefined })}
        onSubmitEditing={submit}
      />
      {errors.form !== undefined && <Notice message={errors.form} />}
      {resend.isSuccess && (
        <Notice
          kind="success"
          message="Código reenviado. El anterior ya no sirve."
        />
      )}
      <Button
        label="Cambiar contraseña"
        isLoading={confirmation.isPending}
        onPress={submit}
      />
      <Button
        variant="text"
        label="Reenviar código"
        isLoading={resend.isPending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}
