import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { PASSWORD_LENGTH } from '../../utils/validation';

export function EmailField(props: Partial<TextFieldProps>) {
  return (
    <TextField
      label="Correo electrónico"
      Icon={Mail}
      placeholder="tu@correo.es"
      inputMode="email"
      autoComplete="email"
      // Makes iOS offer saved logins, not only contact addresses.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: Partial<TextFieldProps> & { isNew: boolean }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Contraseña"
      Icon={Lock}
      hint={isNew ? `Mínimo ${PASSWORD_LENGTH.min} caracteres.` : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      accessory={
        <IconButton
          isPlain
          label={isRevealed ? 'Ocultar contraseña' : 'Mostrar contraseña'}
          Icon={isRevealed ? EyeOff : Eye}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
