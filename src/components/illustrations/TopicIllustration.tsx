import Svg, { type NumberProp } from 'react-native-svg';

import type { Topic } from '../../api/types';
import { useColors } from '../../theme/useColors';
import { CarShapes } from './CarShapes';
import { CookShapes } from './CookShapes';
import { HomeShapes } from './HomeShapes';
import { PetsShapes } from './PetsShapes';
import { PlantsShapes } from './PlantsShapes';
import { SellShapes } from './SellShapes';

const SHAPES = {
  car: CarShapes,
  home: HomeShapes,
  plants: PlantsShapes,
  pets: PetsShapes,
  sell: SellShapes,
  cook: CookShapes,
};

interface TopicIllustrationProps {
  topic: Topic;
  width: NumberProp;
  height: NumberProp;
}

export function TopicIllustration({
  topic,
  width,
  height,
}: TopicIllustrationProps) {
  const colors = useColors();
  const Shapes = SHAPES[topic];
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox="0 0 120 96"
      fill="none"
    >
      <Shapes {...colors.topic[topic]} />
    </Svg>
  );
}
