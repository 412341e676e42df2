import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import type { StandIns } from './createStandIns';
import type { SimulatedPhone } from './simulatedPhone';

interface BoxProps {
  source: 'Dialog' | 'Notification';
  title: string;
  message: string;
  buttons: { label: string; press: () => void }[];
}

function SystemBox({ source, title, message, buttons }: BoxProps): ReactNode {
  return (
    <View style={styles.box}>
      <Text style={styles.title}>{title}</Text>
      <Text style={styles.message}>{message}</Text>
      <View style={styles.buttons}>
        {buttons.map(({ label, press }) => (
          <Pressable key={label} role="button" aria-label={`${source}: ${label}`} onPress={press}>
            <Text style={styles.button}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** What the operating system would draw over the app: its dialogs and the newest notification. */
export function SystemOverlay({
  phone,
  standIns: { dialogs, notifier },
}: {
  phone: SimulatedPhone;
  standIns: StandIns;
}): ReactNode {
  const { open } = useStore(dialogs.store);
  const notice = useStore(phone, ({ showing }) => showing.at(-1));
  const tripButtons = notice?.withTripActions
    ? [
        { label: 'Extend', press: () => notifier.tap(notice, 'extend') },
        { label: 'End', press: () => notifier.tap(notice, 'end') },
      ]
    : [];
  const dismiss = { label: 'Dismiss', press: () => phone.setState({ showing: [] }) };

  return (
    <>
      {notice && (
        <View style={styles.shade}>
          <SystemBox
            source="Notification"
            title={notice.title}
            message={notice.body}
            buttons={[...tripButtons, dismiss]}
          />
        </View>
      )}
      {open && (
        <Modal transparent>
          <View style={styles.scrim}>
            <SystemBox source="Dialog" {...open} />
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 8, left: 8, right: 8 },
  scrim: { flex: 1, justifyContent: 'center', padding: 28, backgroundColor: '#0008' },
  box: {
    gap: 6,
    padding: 16,
    paddingBottom: 4,
    borderRadius: 20,
    backgroundColor: '#F4F4F6',
    boxShadow: '0 4px 18px #0006',
  },
  title: { fontSize: 17, fontWeight: '700', color: '#111' },
  message: { fontSize: 15, color: '#333' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: { padding: 14, fontSize: 16, fontWeight: '600', color: '#0A62A3' },
});
