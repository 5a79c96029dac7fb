import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { commonStyles } from '../theme/layout';

// VoiceOver has no trait for the role `tab`, so it would not announce a control.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && commonStyles.pressed]}
      {...pressableProps}
    />
  );
}
