import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <AppText colour="muted">{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
});
