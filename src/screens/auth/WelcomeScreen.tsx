import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';

import { ApiError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice, type NoticeProps } from '../../components/Notice';
import { Screen, screenStyles } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { Wordmark } from '../../components/Wordmark';
import { describeError } from '../../content/errorMessages';
import { useServices } from '../../contexts/ServicesContext';
import { useSessionManager } from '../../contexts/SessionContext';
import { useAppleSignInMutation } from '../../hooks/useAuthMutations';
import type { ScreenProps } from '../../navigation/types';
import type { EndReason } from '../../session/SessionManager';
import { BUTTON_HEIGHT, commonStyles, spacing } from '../../theme/layout';
import { useIsDarkMode } from '../../theme/useColors';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { TopicMosaic } from './TopicMosaic';

const END_NOTICES: Partial<Record<EndReason, NoticeProps>> = {
  expired: {
    message: 'Tu sesión ha caducado. Vuelve a entrar para continuar.',
  },
  deleted: { kind: 'success', message: 'Hemos borrado tu cuenta y tus datos.' },
};

function describeAppleError(error: Error): string {
  return error instanceof ApiError && error.code !== 'invalid_credentials'
    ? describeError(error)
    : 'No se ha podido entrar con Apple. Inténtalo de nuevo o usa tu correo.';
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { appleSignIn } = useServices();
  const isDarkMode = useIsDarkMode();
  const isNarrow = useIsNarrow();
  const session = useSessionManager().getValue();
  const { mutate, isPending, error } = useAppleSignInMutation();
  const endReason =
    session.status === 'anonymous' ? session.endReason : undefined;
  const hasAccount = endReason === 'signedOut' || endReason === 'expired';
  const notice = error
    ? { message: describeAppleError(error) }
    : endReason && END_NOTICES[endReason];

  const footer = (
    <View style={screenStyles.footer}>
      {notice && <Notice {...notice} />}
      {appleSignIn &&
        (isPending ? (
          <Button label="Entrando…" isLoading onPress={mutate} />
        ) : (
          <appleSignIn.Button
            height={BUTTON_HEIGHT}
            isDarkMode={isDarkMode}
            onPress={() => mutate()}
          />
        ))}
      <Button
        variant={appleSignIn ? 'secondary' : 'primary'}
        label="Continuar con el correo"
        Icon={Mail}
        isDisabled={isPending}
        onPress={() =>
          navigation.navigate('Email', { isNewAccount: !hasAccount })
        }
      />
      <Typography variant="caption" isMuted align="center">
        5 créditos gratis · Sin tarjeta · Sin anuncios
      </Typography>
    </View>
  );

  return (
    <Screen footer={footer}>
      <TopicMosaic />
      <View
        style={[commonStyles.stack, !isNarrow && { marginTop: spacing.md }]}
      >
        <Wordmark variant="title" />
        <Typography
          role="heading"
          variant={isNarrow ? 'compactDisplay' : 'display'}
        >
          Cuéntanos qué pasa.{'\n'}Sabrás qué hacer.
        </Typography>
        <Typography isMuted>
          La causa, la gravedad, los pasos y el precio, en menos de un minuto.
        </Typography>
      </View>
    </Screen>
  );
}
