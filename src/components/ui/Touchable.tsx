import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../theme/metrics';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Big enough for a wet thumb, and shows that it was pressed. */
export function Touchable({ style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
});
