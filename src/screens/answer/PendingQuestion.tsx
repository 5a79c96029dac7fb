import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Topic } from '../../api/types';
import { Card } from '../../components/Card';
import { SkeletonCards } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { commonStyles } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

/** `children` appear between the progress card and the skeleton. */
export function PendingQuestion({
  topic,
  children,
}: PropsWithChildren<{ topic: Topic }>) {
  const colors = useColors();
  return (
    <>
      <Card style={commonStyles.row}>
        <View aria-hidden>
          <ActivityIndicator color={colors.topic[topic].foreground} />
        </View>
        <View style={commonStyles.fill}>
          <Typography role="heading" variant="heading">
            Preparando respuesta
          </Typography>
          <Typography variant="caption" isMuted>
            Puedes salir: la tendrás en el historial.
          </Typography>
        </View>
      </Card>
      {children}
      <SkeletonCards count={3} />
    </>
  );
}
