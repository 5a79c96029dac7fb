import { Path, Rect } from 'react-native-svg';

import type { TopicColors } from '../../theme/colors';

export function CookShapes({ foreground, fill }: TopicColors) {
  return (
    <>
      <Path
        d="M44 26c-5-6 5-10 0-17M60 22c-5-6 5-10 0-17M76 26c-5-6 5-10 0-17"
        stroke={fill}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Rect x="53" y="29" width="14" height="9" rx="4" fill={foreground} />
      <Path d="M27 50c3-10 16-14 33-14s30 4 33 14z" fill={fill} />
      <Rect x="14" y="58" width="92" height="8" rx="4" fill={fill} />
      <Path
        d="M26 53h68v21c0 9-6 15-15 15H41c-9 0-15-6-15-15z"
        fill={foreground}
      />
      <Path
        d="M35 63v9c0 5 3 8 8 8"
        stroke={fill}
        strokeWidth="3"
        strokeLinecap="round"
      />
    </>
  );
}
