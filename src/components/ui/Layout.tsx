import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  children: ReactNode;
  gap?: number;
}

export function Stack({ children, gap = 12, fill }: Props & { fill?: boolean }): ReactNode {
  return <View style={[{ gap }, fill && styles.fill]}>{children}</View>;
}

export function Inline({ children, gap = 12 }: Props): ReactNode {
  return <View style={[styles.inline, { gap }]}>{children}</View>;
}

/** Side by side in equal widths. */
export function Columns({ children, gap = 12 }: Props): ReactNode {
  return (
    <View style={[styles.columns, { gap }]}>
      {Children.map(children, child => child && <View style={styles.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  columns: { flexDirection: 'row' },
});
