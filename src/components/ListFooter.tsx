import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Notice } from './Notice';

interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** For a list's `onEndReached`. */
export function loadNextPage(query: PagedQuery): void {
  if (
    query.hasNextPage &&
    !query.isFetchingNextPage &&
    !query.isFetchNextPageError
  ) {
    query.fetchNextPage();
  }
}

export function ListFooter({ query }: { query: PagedQuery }) {
  const colors = useColors();
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <View accessible aria-label="Cargando más">
          <ActivityIndicator color={colors.primary} />
        </View>
      ) : (
        <Notice
          message="No se ha podido cargar más."
          action={{ label: 'Reintentar', onPress: query.fetchNextPage }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
