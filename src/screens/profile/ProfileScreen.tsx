import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { version } from '../../../app.json';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { TabHeader } from '../../components/Header';
import { ManageSubscriptionError } from '../../components/ManageSubscriptionError';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useAccountQuery } from '../../hooks/useAccountQuery';
import { useManageSubscriptionMutation } from '../../hooks/useSubscription';
import { useTabBarPadding } from '../../navigation/TabBar';
import { AccountCard } from './AccountCard';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { Menu } from './Menu';
import { SignOutSheet } from './SignOutSheet';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { data: account, error, refetch } = useAccountQuery();
  const manage = useManageSubscriptionMutation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <Screen
        header={<TabHeader title="Perfil" />}
        bottomPadding={useTabBarPadding()}
      >
        <ConnectionNotice
          detail="Estos datos son los guardados."
          error={error}
          onRetry={refetch}
        />
        {account ? (
          <AccountCard account={account} />
        ) : (
          <SkeletonCards count={1} />
        )}
        <Menu
          items={[
            {
              label: 'Créditos',
              value: account?.balance,
              Icon: Sparkle,
              TrailingIcon: ChevronRight,
              onPress: () => navigation.navigate('Credits'),
            },
            {
              label: 'Gestionar suscripción',
              Icon: CreditCard,
              TrailingIcon: ArrowUpRight,
              onPress: manage.mutate,
            },
            {
              label: 'Privacidad',
              Icon: ShieldCheck,
              TrailingIcon: ChevronRight,
              onPress: () => navigation.navigate('Privacy'),
            },
          ]}
        />
        {manage.isError && <ManageSubscriptionError />}
        <Menu
          items={[
            {
              label: 'Cerrar sesión',
              Icon: LogOut,
              onPress: () => setOpenSheet('signOut'),
            },
            {
              label: 'Borrar cuenta',
              Icon: Trash,
              isDestructive: true,
              onPress: () => setOpenSheet('deleteAccount'),
            },
          ]}
        />
        <Typography variant="caption" isMuted align="center">
          Atino {version}
        </Typography>
      </Screen>
      <SignOutSheet
        isVisible={openSheet === 'signOut'}
        onRequestClose={closeSheet}
      />
      <DeleteAccountSheet
        isVisible={openSheet === 'deleteAccount'}
        balance={account?.balance ?? 0}
        onRequestClose={closeSheet}
      />
    </>
  );
}
