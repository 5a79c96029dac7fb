import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import type { Question, Topic } from '../../api/types';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { DeleteQuestionSheet } from '../../components/DeleteQuestionSheet';
import { TabHeader } from '../../components/Header';
import { ListFooter, loadNextPage } from '../../components/ListFooter';
import { LoadingState } from '../../components/LoadingState';
import { ScreenFrame, screenStyles } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useForegroundTime } from '../../hooks/useForegroundTime';
import { useHistoryQuery } from '../../hooks/useHistoryQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTabBarPadding } from '../../navigation/TabBar';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { EmptyHistory } from './EmptyHistory';
import { type DateSection, groupByDate } from './groupByDate';
import { HistoryRow } from './HistoryRow';
import { TopicFilter } from './TopicFilter';

/** Rows stay mounted for this many screen heights, centred on the visible one. */
const WINDOW_SIZE = 7;

function renderSectionHeader({ section }: { section: DateSection }) {
  return (
    <Typography
      role="heading"
      variant="overline"
      isMuted
      style={styles.sectionHeader}
    >
      {section.key}
    </Typography>
  );
}

export function HistoryScreen() {
  const colors = useColors();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useForegroundTime();
  const paddingBottom = useTabBarPadding();
  const listRef = useRef<SectionList<Question, DateSection>>(null);
  const [topic, setTopic] = useState<Topic>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [questionToDelete, setQuestionToDelete] = useState<Question>();
  const { query, questions, hasAnyQuestion, reloadFirstPage } =
    useHistoryQuery(topic);
  const sections = useMemo(() => groupByDate(questions, now), [questions, now]);
  const isReadOnly = !isOnline || hasErrorCode(query.error, 'unreachable');
  // Without the server, the stored questions are all that there is to filter.
  const isResultKnown =
    query.data !== undefined ||
    (hasAnyQuestion && (isReadOnly || query.isError));
  useScrollToTop(listRef);

  const openQuestion = useCallback(
    ({ id }: Question) => navigation.navigate('Answer', { questionId: id }),
    [navigation],
  );

  async function refresh() {
    if (isOnline) {
      setIsRefreshing(true);
      await reloadFirstPage();
      setIsRefreshing(false);
    }
  }

  return (
    <ScreenFrame header={<TabHeader title="Historial" />}>
      {(hasAnyQuestion || topic) && (
        <TopicFilter selectedTopic={topic} onSelect={setTopic} />
      )}
      <SectionList
        // A new filter starts at the top.
        key={topic}
        ref={listRef}
        sections={sections}
        windowSize={WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[screenStyles.content, { paddingBottom }]}
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item, index, section }) => (
          <HistoryRow
            question={item}
            now={now}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onOpen={openQuestion}
            onDelete={isReadOnly ? undefined : setQuestionToDelete}
          />
        )}
        ListHeaderComponent={
          hasAnyQuestion ? (
            <ConnectionNotice
              detail="Puedes leer lo guardado."
              error={query.error}
              onRetry={query.refetch}
            />
          ) : null
        }
        ListEmptyComponent={
          isResultKnown ? (
            <EmptyHistory topic={topic} />
          ) : (
            <LoadingState error={query.error} onRetry={query.refetch} />
          )
        }
        ListFooterComponent={<ListFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing && isOnline}
            tintColor={colors.primary}
            onRefresh={refresh}
          />
        }
      />
      {questionToDelete && (
        <DeleteQuestionSheet
          question={questionToDelete}
          onClosed={() => setQuestionToDelete(undefined)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: 10 },
});
