import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionNotice } from '../../components/ConnectionNotice';
import { BackHeader } from '../../components/Header';
import { ListFooter, loadNextPage } from '../../components/ListFooter';
import { LoadingState } from '../../components/LoadingState';
import { Screen, ScreenFrame, screenStyles } from '../../components/Screen';
import { useAccountQuery } from '../../hooks/useAccountQuery';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { spacing } from '../../theme/layout';
import { BalanceCard } from './BalanceCard';
import {
  LedgerFooter,
  LedgerHeader,
  LedgerPlaceholder,
  LedgerRow,
} from './LedgerCard';
import { SubscriptionSection } from './SubscriptionSection';

export function CreditsScreen() {
  const insets = useSafeAreaInsets();
  const { data: account, error, refetch } = useAccountQuery();
  const ledger = useLedgerQuery();
  const header = <BackHeader title="Créditos" />;

  if (!account) {
    return (
      <Screen header={header}>
        <LoadingState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <FlatList
        data={ledger.data?.pages.flatMap(page => page.items)}
        contentContainerStyle={[
          screenStyles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
        renderItem={({ item, index }) => (
          <LedgerRow entry={item} isFirst={index === 0} />
        )}
        ListHeaderComponent={
          <View style={screenStyles.spaced}>
            <ConnectionNotice
              detail="Este es tu último saldo conocido."
              error={error}
              onRetry={() => {
                refetch();
                ledger.refetch();
              }}
            />
            <BalanceCard account={account} />
            <SubscriptionSection account={account} />
            <LedgerHeader
              reservedCredits={ledger.data?.pages[0].reservedCredits ?? 0}
            />
          </View>
        }
        ListEmptyComponent={
          <LedgerPlaceholder
            hasError={ledger.isError}
            onRetry={ledger.refetch}
          />
        }
        ListFooterComponent={
          <>
            <LedgerFooter />
            <ListFooter query={ledger} />
          </>
        }
        onEndReached={() => loadNextPage(ledger)}
      />
    </ScreenFrame>
  );
}
