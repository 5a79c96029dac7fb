import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ConnectionNotice } from '../../components/ConnectionNotice';
import { CreditChip } from '../../components/CreditChip';
import { HeaderBar } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { Wordmark } from '../../components/Wordmark';
import { TOPIC_ORDER } from '../../content/topics';
import { useAccountQuery } from '../../hooks/useAccountQuery';
import { useForegroundTime } from '../../hooks/useForegroundTime';
import { useTabBarPadding } from '../../navigation/TabBar';
import { commonStyles, spacing } from '../../theme/layout';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { getGreeting } from '../../utils/dates';
import { TopicTile } from './TopicTile';

const ROWS = [0, 2, 4].map(start => TOPIC_ORDER.slice(start, start + 2));

export function HomeScreen() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { error, refetch } = useAccountQuery();
  const now = useForegroundTime();
  const header = (
    <HeaderBar>
      <View style={commonStyles.fill}>
        <Wordmark variant="heading" />
      </View>
      <CreditChip />
    </HeaderBar>
  );
  return (
    <Screen header={header} bottomPadding={useTabBarPadding()}>
      <View>
        <Typography isMuted>{getGreeting(now)}</Typography>
        <Typography
          role="heading"
          variant={isNarrow ? 'compactDisplay' : 'display'}
        >
          ¿En qué te ayudamos?
        </Typography>
      </View>
      <ConnectionNotice
        detail="Tu historial sigue disponible."
        error={error}
        onRetry={refetch}
      />
      <View style={styles.grid}>
        {ROWS.map(topics => (
          <View key={topics[0]} style={styles.row}>
            {topics.map(topic => (
              <TopicTile
                key={topic}
                topic={topic}
                onPress={() => navigation.navigate('Ask', { topic })}
              />
            ))}
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.md },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
});
