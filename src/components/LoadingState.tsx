import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { hasErrorCode } from '../api/errors';
import { describeError, OFFLINE_TITLE } from '../content/errorMessages';
import { useIsOnline } from '../hooks/useIsOnline';
import { SkeletonCards } from './Skeleton';
import { StatusMessage } from './StatusMessage';

interface LoadingStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for content that has not loaded: a skeleton, or the reason and a retry. */
export function LoadingState({ error, onRetry }: LoadingStateProps) {
  const isOnline = useIsOnline();
  const action = { label: 'Reintentar', onPress: onRetry };
  if (!isOnline || hasErrorCode(error, 'unreachable')) {
    return (
      <StatusMessage
        picture={WifiOff}
        title={OFFLINE_TITLE}
        description="No hay nada guardado en este móvil. Comprueba tu red para cargarlo."
        action={isOnline ? action : undefined}
      />
    );
  }
  if (error) {
    return (
      <StatusMessage
        picture={CloudAlert}
        title="No se ha podido cargar"
        description={describeError(error)}
        action={action}
      />
    );
  }
  return <SkeletonCards count={4} />;
}
