import { Circle, Path, Rect } from 'react-native-svg';

import type { TopicColors } from '../../theme/colors';

export function HomeShapes({ foreground, fill, container }: TopicColors) {
  return (
    <>
      <Rect x="76" y="14" width="11" height="24" rx="2" fill={fill} />
      <Path
        d="M28 46l32-27 32 27v37c0 3-2 5-5 5H33c-3 0-5-2-5-5z"
        fill={fill}
      />
      <Path
        d="M19 48l41-35 41 35"
        stroke={foreground}
        strokeWidth="9"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M39 88V68a9 9 0 0 1 18 0v20z" fill={foreground} />
      <Rect x="66" y="58" width="17" height="17" rx="3" fill={container} />
      <Path d="M74.5 58v17M66 66.5h17" stroke={foreground} strokeWidth="2" />
      <Circle cx="60" cy="41" r="5" fill={container} />
    </>
  );
}
