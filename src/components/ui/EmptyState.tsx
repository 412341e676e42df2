import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  tone?: Tone;
  /** The way on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, tone = 'primary', children }: Props): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colours[`${tone}Wash`] }]}>
        <Icon name={icon} colour={tone} size={40} />
      </View>
      <AppText role="heading" variant="heading" centred>
        {title}
      </AppText>
      <AppText colour="muted" centred>
        {body}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 32 },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: 40,
  },
});
