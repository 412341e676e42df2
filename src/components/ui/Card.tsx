import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colours } from '../../theme/colours';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';

interface Props {
  children: ReactNode;
  /** Lets a picture or a row reach the edges. */
  flush?: boolean;
}

export function Card({ children, flush }: Props): ReactNode {
  const styles = useStyles(themedStyles);
  return <View style={styles.card}>{flush ? children : <CardBody>{children}</CardBody>}</View>;
}

export function CardBody({ children }: Props): ReactNode {
  return <View style={useStyles(themedStyles).body}>{children}</View>;
}

/** A card whose children are divided by lines. */
export function RowCard({ children }: Props): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    card: {
      backgroundColor: colours.card,
      borderColor: colours.line,
      borderRadius: RADIUS,
      borderWidth: 1,
      overflow: 'hidden',
    },
    body: { padding: GUTTER, gap: GUTTER },
    divided: { borderTopColor: colours.line, borderTopWidth: 1 },
  });
