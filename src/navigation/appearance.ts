import type { Theme } from '@react-navigation/native';
import type { Colours } from '../theme/colours';

const regular = { fontFamily: 'System', fontWeight: '400' } as const;
const bold = { fontFamily: 'System', fontWeight: '700' } as const;

/** React Navigation paints headers in `card` and their titles in `text`. */
export function navigationTheme(colours: Colours, dark: boolean): Theme {
  return {
    dark,
    fonts: { regular, medium: bold, bold, heavy: bold },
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
