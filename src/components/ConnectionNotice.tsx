import WifiOff from 'lucide-react-native/icons/wifi-off';

import { hasErrorCode } from '../api/errors';
import { describeError, OFFLINE_TITLE } from '../content/errorMessages';
import { useIsOnline } from '../hooks/useIsOnline';
import { Notice } from './Notice';

interface ConnectionNoticeProps {
  /** What still works, or what happens next. */
  detail: string;
  error: unknown;
  onRetry: () => void;
}

/** Says that the content on screen may be out of date. Renders nothing while it is current. */
export function ConnectionNotice({
  detail,
  error,
  onRetry,
}: ConnectionNoticeProps) {
  const isOnline = useIsOnline();
  const action = isOnline
    ? { label: 'Reintentar', onPress: onRetry }
    : undefined;
  if (!isOnline || hasErrorCode(error, 'unreachable')) {
    return (
      <Notice
        kind="neutral"
        Icon={WifiOff}
        message={`${OFFLINE_TITLE}. ${detail}`}
        action={action}
      />
    );
  }
  return error ? (
    <Notice message={describeError(error)} action={action} />
  ) : null;
}
