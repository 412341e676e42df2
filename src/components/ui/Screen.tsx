import { useHeaderHeight } from '@react-navigation/elements';
import { useCallback, useRef, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RevealContext } from '../../context/RevealContext';
import { useAction } from '../../hooks/useAction';
import type { Colours } from '../../theme/colours';
import { GUTTER } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';

interface Props {
  children?: ReactNode;
  /** Stays above the content while it scrolls. */
  top?: ReactNode;
  /** The main action. Stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** For content that fills the screen and does not scroll, such as a map. */
export function FixedScreen({ children, top, footer }: Props): ReactNode {
  const styles = useStyles(themedStyles);
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.frame}
    >
      {top && <View style={[styles.bar, styles.top]}>{top}</View>}
      {children}
      {footer && (
        <View style={[styles.bar, styles.footer, { paddingBottom: 12 + bottom }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

function useScrolling({ footer, onRefresh }: Props): ScrollViewProps {
  const styles = useStyles(themedStyles);
  const { bottom } = useSafeAreaInsets();
  const { run, busy } = useAction(() => onRefresh?.());
  return {
    contentContainerStyle: [styles.content, !footer && { paddingBottom: GUTTER + bottom }],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && <RefreshControl refreshing={busy} onRefresh={run} />,
  };
}

export function Screen({ children, ...frame }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealed = useRef(0);

  const reveal = useCallback((field: View, attempt: number) => {
    if (revealed.current === attempt || !content.current) return;
    revealed.current = attempt;
    field.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(y - 2 * GUTTER, 0) }),
    );
  }, []);

  return (
    <FixedScreen {...frame}>
      <ScrollView ref={scroller} {...useScrolling(frame)}>
        <View ref={content} collapsable={false} style={{ gap: GUTTER }}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
    </FixedScreen>
  );
}

/** For lists that can be long: only the rows in view are drawn. */
export function ListScreen<Item>({
  top,
  onRefresh,
  ...list
}: Pick<Props, 'top' | 'onRefresh'> & FlatListProps<Item>): ReactNode {
  return (
    <FixedScreen top={top}>
      <FlatList {...useScrolling({ onRefresh })} {...list} />
    </FixedScreen>
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: colours.ground },
    content: { gap: GUTTER, padding: GUTTER },
    bar: {
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingVertical: 12,
      backgroundColor: colours.card,
      borderColor: colours.line,
    },
    top: { borderBottomWidth: 1 },
    footer: { borderTopWidth: 1 },
  });
