import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Colours } from '../../theme/colours';
import { GUTTER } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  body?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A choice with buttons large enough for the water. It is open while mounted. */
export function Sheet({ title, body, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[styles.outside, { minHeight: top + GUTTER }]}
        />
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: 12 + bottom }]}
          bounces={false}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {!!body && <AppText colour="muted">{body}</AppText>}
          {children}
          <Button kind="quiet" label={t('action.cancel')} onPress={onClose} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colours.scrim },
    outside: { flexGrow: 1 },
    sheet: {
      flexGrow: 0,
      backgroundColor: colours.card,
      borderTopLeftRadius: 20,
      borderTopRightRadius: 20,
    },
    content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 24 },
  });
