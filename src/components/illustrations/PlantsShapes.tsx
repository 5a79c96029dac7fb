import { Path, Rect } from 'react-native-svg';

import type { TopicColors } from '../../theme/colors';

export function PlantsShapes({ foreground, fill }: TopicColors) {
  return (
    <>
      <Path d="M58 58C38 58 26 47 25 29c19 0 32 10 33 29z" fill={fill} />
      <Path d="M62 58c20 0 33-12 34-32-20 0-33 12-34 32z" fill={fill} />
      <Path d="M60 52C45 39 45 19 60 4c15 15 15 35 0 48z" fill={foreground} />
      <Path
        d="M60 62V44M58 59L38 40M62 59l21-21"
        stroke={foreground}
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path
        d="M60 42V20"
        stroke={fill}
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path
        d="M43 68h34l-4 18c-1 3-3 4-5 4H52c-2 0-4-1-5-4z"
        fill={foreground}
      />
      <Rect x="39" y="60" width="42" height="10" rx="4" fill={foreground} />
      <Path
        d="M47 73h26"
        stroke={fill}
        strokeWidth="2.5"
        strokeLinecap="round"
      />
    </>
  );
}
