import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useEmailSignInMutation } from '../../hooks/useAuthMutations';
import type { ScreenProps } from '../../navigation/types';
import {
  validateCurrentPassword,
  validateEmail,
  validateNewPassword,
} from '../../utils/validation';
import { EmailField, PasswordField } from './fields';
import { type FormErrors, hasErrors, toFormErrors } from './formErrors';
import { FormScreen } from './FormScreen';
import { getModeLabel, ModeSwitch } from './ModeSwitch';

export function EmailScreen({ navigation, route }: ScreenProps<'Email'>) {
  const [isNewAccount, setIsNewAccount] = useState(route.params.isNewAccount);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState<FormErrors>({});
  const passwordRef = useRef<TextInput>(null);
  const { mutate, isPending } = useEmailSignInMutation(isNewAccount);

  function submit() {
    const validatePassword = isNewAccount
      ? validateNewPassword
      : validateCurrentPassword;
    const fieldErrors = {
      email: validateEmail(email),
      password: validatePassword(password),
    };
    setErrors(fieldErrors);
    if (!hasErrors(fieldErrors) && !isPending) {
      mutate(
        { email: email.trim(), password },
        { onError: error => setErrors(toFormErrors(error)) },
      );
    }
  }

  return (
    <FormScreen title={isNewAccount ? 'Crea tu cuenta' : 'Hola de nuevo'}>
      <ModeSwitch
        isNewAccount={isNewAccount}
        onChange={value => {
          setIsNewAccount(value);
          setErrors({});
        }}
      />
      <EmailField
        value={email}
        error={errors.email}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={setEmail}
        onChange={() => setErrors({ ...errors, email: undefined })}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        isNew={isNewAccount}
        value={password}
        error={errors.password}
        onChangeText={setPassword}
        onChange={() => setErrors({ ...errors, password: undefined })}
        onSubmitEditing={submit}
      />
      {errors.form !== undefined && <Notice message={errors.form} />}
      <Button
        label={getModeLabel(isNewAccount)}
        isLoading={isPending}
        onPress={submit}
      />
      {isNewAccount ? (
        <Button
          variant="text"
          label="Cómo cuidamos tus datos"
          onPress={() => navigation.navigate('Privacy')}
        />
      ) : (
        <Button
          variant="text"
          label="He olvidado mi contraseña"
          onPress={() => navigation.navigate('PasswordReset', { email })}
        />
      )}
    </FormScreen>
  );
}
