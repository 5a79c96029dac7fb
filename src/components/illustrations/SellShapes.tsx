import { Circle, G, Path } from 'react-native-svg';

import type { TopicColors } from '../../theme/colors';

export function SellShapes({ foreground, fill, container }: TopicColors) {
  return (
    <>
      <Path
        d="M46 30l14-16c2-2 5-2 7 0l14 16c1 1 2 3 2 5v45c0 4-3 7-7 7H51c-4 0-7-3-7-7V35c0-2 1-4 2-5z"
        fill={fill}
        transform="rotate(-26 64 22)"
      />
      <G transform="rotate(16 62 22)">
        <Path
          d="M42 30l16-17c2-2 6-2 8 0l16 17c1 1 2 3 2 5v46c0 4-3 7-7 7H47c-4 0-7-3-7-7V35c0-2 1-4 2-5z"
          fill={foreground}
        />
        <Circle cx="62" cy="27" r="4" fill={container} />
        <Path
          d="M72 50a13 13 0 1 0 0 21M48 57.5h17M48 64h15"
          stroke={container}
          strokeWidth="3.5"
          strokeLinecap="round"
        />
      </G>
    </>
  );
}
