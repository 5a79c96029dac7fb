import { useEffect, useState } from 'react';
import { Animated, type DimensionValue, View } from 'react-native';

import { useReduceMotion } from '../contexts/ReduceMotionContext';
import { commonStyles } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Card } from './Card';

const PULSE_MS = 800;

export function SkeletonBar({
  width,
  height,
}: {
  width: DimensionValue;
  height: number;
}) {
  const colors = useColors();
  const reduceMotion = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    if (!reduceMotion) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [opacity, reduceMotion]);

  return (
    <Animated.View
      style={{
        width,
        height,
        opacity,
        borderRadius: height / 2,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}

export function SkeletonCards({ count }: { count: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Cargando"
      style={commonStyles.stack}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBar width="60%" height={20} />
          <SkeletonBar width="90%" height={12} />
        </Card>
      ))}
    </View>
  );
}
