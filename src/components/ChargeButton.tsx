import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { OFFLINE_TITLE } from '../content/errorMessages';
import { useAccountQuery } from '../hooks/useAccountQuery';
import { useIsOnline } from '../hooks/useIsOnline';
import { formatCredits, formatMissingCredits } from '../utils/credits';
import { Button } from './Button';
import { Notice } from './Notice';

interface ChargeButtonProps {
  verb: string;
  cost: number;
  onPress: () => void;
  /** Replaces the label while the request runs. */
  progressLabel?: string;
  errorMessage?: string;
  /** Whether removing the photo would lower the cost. */
  isPhotoRemovable?: boolean;
  /** Whether a lost request may already have paid, so that a low balance must not block. */
  mayBePaid?: boolean;
  isDisabled?: boolean;
  variant?: 'primary' | 'text';
  Icon?: LucideIcon;
}

/** A button that spends credits. It shows the cost, and says why when it cannot be pressed. */
export function ChargeButton({
  verb,
  cost,
  progressLabel,
  errorMessage,
  isPhotoRemovable,
  mayBePaid,
  isDisabled,
  ...buttonProps
}: ChargeButtonProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // While the balance is unknown, the server decides.
  const balance = useAccountQuery().data?.balance ?? cost;
  const lacksCredits = balance < cost && !mayBePaid;
  const isLoading = progressLabel !== undefined;

  function renderNotice() {
    if (!isOnline) {
      return (
        <Notice
          kind="neutral"
          Icon={WifiOff}
          message={`${OFFLINE_TITLE}. Podrás enviarla al volver la red.`}
        />
      );
    }
    if (lacksCredits) {
      const photoHint =
        isPhotoRemovable && balance > 0 ? ' Sin foto cuesta solo 1.' : '';
      return (
        <Notice
          message={formatMissingCredits(cost - balance) + photoHint}
          action={{
            label: 'Conseguir créditos',
            onPress: () => navigation.navigate('Credits'),
          }}
        />
      );
    }
    return errorMessage !== undefined && <Notice message={errorMessage} />;
  }

  return (
    <>
      {!isLoading && renderNotice()}
      <Button
        label={progressLabel ?? `${verb} · ${formatCredits(cost)}`}
        isDisabled={isDisabled || !isOnline || lacksCredits}
        isLoading={isLoading}
        {...buttonProps}
      />
    </>
  );
}
