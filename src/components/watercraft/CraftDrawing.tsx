import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { paintFor } from '../../../domain/watercraft/paint';
import type { WatercraftType } from '../../../domain/watercraft/watercraft';
import { CRAFT_SHAPES, WATER } from '../../assets/craftShapes';
import { useTheme } from '../../theme/ThemeContext';

interface Props {
  type: WatercraftType;
  hullColour?: string;
  trimColour?: string;
  height: number;
}

export const CraftDrawing = memo(function CraftDrawing({
  type,
  hullColour,
  trimColour,
  height,
}: Props): ReactNode {
  const { colours } = useTheme();
  const shape = CRAFT_SHAPES[type];
  const hull = paintFor(hullColour) ?? colours.unpainted;

  return (
    <View aria-hidden style={[styles.sky, { backgroundColor: colours.sky }]}>
      <Svg width="100%" height={height} viewBox="0 0 160 92">
        <G stroke={colours.header} strokeWidth={1.2} strokeLinejoin="round" strokeLinecap="round">
          {shape.pale && <Path d={shape.pale} fill={colours.onHeader} />}
          {shape.lines && <Path d={shape.lines} fill="none" strokeWidth={2.6} />}
          {shape.dark && <Path d={shape.dark} fill={colours.header} />}
          <Path d={shape.hull} fill={hull} />
          <Path d={shape.trim} fill={paintFor(trimColour) ?? hull} />
        </G>
        <Path d={WATER} fill={colours.sea} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ sky: { alignSelf: 'stretch' } });
