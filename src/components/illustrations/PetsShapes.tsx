import { Circle, Path } from 'react-native-svg';

import type { TopicColors } from '../../theme/colors';

export function PetsShapes({ foreground, fill, container }: TopicColors) {
  return (
    <>
      <Path
        d="M78 85c16 2 24-6 22-17-1-6-5-9-9-10"
        stroke={fill}
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path
        d="M34 84c0-18 8-32 24-32s24 14 24 32c0 4-2 6-6 6H40c-4 0-6-2-6-6z"
        fill={fill}
      />
      <Path
        d="M33 12c0-3 2-4 5-2l11 8c6-2 12-2 18 0l11-8c3-2 5-1 5 2v26c0 14-11 22-25 22s-25-8-25-22z"
        fill={foreground}
      />
      <Circle cx="48" cy="37" r="3.2" fill={container} />
      <Circle cx="68" cy="37" r="3.2" fill={container} />
      <Path
        d="M55 43h6l-3 4z"
        fill={fill}
        stroke={fill}
        strokeWidth="1.5"
        strokeLinejoin="round"
      />
      <Path
        d="M52 50c2 2 5 1 6-2 1 3 4 4 6 2"
        stroke={container}
        strokeWidth="1.8"
        strokeLinecap="round"
      />
      <Path
        d="M33 42l-11-2M34 48l-10 3M83 42l11-2M82 48l10 3M52 76v13M64 76v13"
        stroke={foreground}
        strokeWidth="2.2"
        strokeLinecap="round"
      />
    </>
  );
}
