import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import type { Colours } from '../theme/colours';

/** React Navigation paints headers in `card` and their titles in `text`. */
export function navigationTheme(colours: Colours, isDark: boolean): Theme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colours.onHeader,
      background: colours.ground,
      card: colours.header,
      text: colours.onHeader,
      border: colours.header,
      notification: colours.danger,
    },
  };
}
