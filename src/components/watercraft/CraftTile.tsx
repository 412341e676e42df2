import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { CraftDrawing } from './CraftDrawing';

/** Below this, "Paddleboard" would not fit a third of the width. */
const THREE_COLUMN_WIDTH = 390;

interface Props extends Omit<ComponentProps<typeof Chip>, 'picture'> {
  look: Omit<ComponentProps<typeof CraftDrawing>, 'height'>;
}

export function CraftTile({ look: { type, hullColour, trimColour }, ...chip }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const view = (
    <View style={styles.frame}>
      <CraftDrawing type={type} hullColour={hullColour} trimColour={trimColour} height={54} />
    </View>
  );
  return (
    <Chip {...chip} picture={view} columns={width / fontScale >= THREE_COLUMN_WIDTH ? 3 : 2} />
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', borderRadius: RADIUS - 4, overflow: 'hidden' },
});
