import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import type { ColourName } from '../../theme/colours';
import { useTheme } from '../../theme/ThemeContext';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  colour?: ColourName;
  size?: number;
}

/** Always decoration: the words beside it carry the meaning. */
export function Icon({ name, colour = 'primary', size = 24 }: Props): ReactNode {
  const { colours } = useTheme();
  return <Ionicons name={name} color={colours[colour]} size={size} aria-hidden />;
}
