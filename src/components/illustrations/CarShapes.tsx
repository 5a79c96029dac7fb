import { Circle, Path, Rect } from 'react-native-svg';

import type { TopicColors } from '../../theme/colors';

export function CarShapes({ foreground, fill, container }: TopicColors) {
  return (
    <>
      <Circle cx="88" cy="28" r="20" fill={fill} />
      <Path
        d="M9 63c0-7 4-11 11-12l9-2 11-16c2-3 5-4 9-4h23c4 0 7 2 9 5l10 15 10 3c6 2 10 6 10 12v6c0 3-2 5-5 5H14c-3 0-5-2-5-5z"
        fill={foreground}
      />
      <Path
        d="M37 49l8-12c1-1 2-2 4-2h9v14zM63 35h8c2 0 3 1 4 2l8 12H63z"
        fill={container}
      />
      <Rect x="100" y="57" width="8" height="5" rx="2.5" fill={fill} />
      <Rect x="50" y="55" width="8" height="3" rx="1.5" fill={fill} />
      <Circle
        cx="33"
        cy="75"
        r="13"
        fill={foreground}
        stroke={container}
        strokeWidth="3"
      />
      <Circle cx="33" cy="75" r="5" fill={fill} />
      <Circle
        cx="87"
        cy="75"
        r="13"
        fill={foreground}
        stroke={container}
        strokeWidth="3"
      />
      <Circle cx="87" cy="75" r="5" fill={fill} />
    </>
  );
}
