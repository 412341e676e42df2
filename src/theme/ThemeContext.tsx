import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkColours, lightColours, type Colours } from './colours';

interface Theme {
  colours: Colours;
  isDark: boolean;
}

const DAY: Theme = { colours: lightColours, isDark: false };
const NIGHT: Theme = { colours: darkColours, isDark: true };

const CurrentTheme = createContext(DAY);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <CurrentTheme value={useColorScheme() === 'dark' ? NIGHT : DAY}>{children}</CurrentTheme>;
}

export function useTheme(): Theme {
  return useContext(CurrentTheme);
}

export function useStyles<Styles>(themedStyles: (colours: Colours) => Styles): Styles {
  const { colours } = useTheme();
  return useMemo(() => themedStyles(colours), [themedStyles, colours]);
}
