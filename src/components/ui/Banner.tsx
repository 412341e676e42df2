import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/colours';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function Banner({ tone, icon, title, body, children }: Props): ReactNode {
  const { colours } = useTheme();
  useAnnouncement(title);
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colours[`${tone}Wash`], borderColor: colours[tone] },
      ]}
    >
      <Inline gap={8}>
        <Icon name={icon} colour={tone} />
        <AppText variant="strong" colour={tone}>
          {title}
        </AppText>
      </Inline>
      {!!body && <AppText>{body}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 8, padding: 14, borderRadius: RADIUS, borderWidth: 1 },
});
