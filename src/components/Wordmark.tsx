import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightColors } from '../theme/colors';
import { commonStyles } from '../theme/layout';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { Typography } from './Typography';

// The logo is the app icon, so it has the same colours in dark mode.
const { hero, background, accent } = lightColors;

export function Wordmark({ variant }: { variant: 'heading' | 'title' }) {
  return (
    <View style={commonStyles.row}>
      <Svg aria-hidden width={34} height={34} viewBox="0 0 96 96">
        <Rect width="96" height="96" rx="24" fill={hero} />
        <Path
          d="M48 20a28 28 0 0 1 28 28v24c0 2-2 4-4 4H48a28 28 0 0 1 0-56z"
          fill={background}
        />
        <Circle cx="48" cy="48" r="15" fill={hero} />
        <Circle cx="48" cy="48" r="7" fill={accent} />
      </Svg>
      <Typography variant={variant} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Atino
      </Typography>
    </View>
  );
}
