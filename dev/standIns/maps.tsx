import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Polyline, Text } from 'react-native-svg';
import type { Position } from '../../domain/position';
import { sketchRoute, type Pixel } from '../../domain/routeSketch';
import { MAP_DOTS, type MapDotKind } from '../../src/theme/mapDots';
import { useTheme } from '../../src/theme/ThemeContext';
import type { NativeViews, PinMapProps, RouteMapProps } from '../../src/types/nativeViews';
import { MARINA } from './boat';
import type { SimulatedPhone } from './simulatedPhone';

const DEGREES_PER_PIXEL = 0.0002;

interface Size {
  width: number;
  height: number;
}

interface ChartProps {
  phone: SimulatedPhone;
  onUnavailable: () => void;
  /** Is given how far east and north of the middle the tap was, in pixels. */
  onTap?: (east: number, north: number) => void;
  children: (size: Size) => ReactNode;
}

/** Blank water in place of Mapbox, and like Mapbox it cannot load without signal. */
function Chart({ phone, onUnavailable, onTap, children }: ChartProps): ReactNode {
  const { colours } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [loaded] = useState(phone.getState().signal === 'good');

  useEffect(() => {
    if (!loaded) onUnavailable();
  }, [loaded, onUnavailable]);

  const tap = ({ nativeEvent }: GestureResponderEvent): void =>
    onTap?.(nativeEvent.locationX - size.width / 2, size.height / 2 - nativeEvent.locationY);

  return (
    <View
      aria-label="Map"
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={tap}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colours.primaryWash }]}
    >
      <Svg width={size.width} height={size.height}>
        {children(size)}
        <Text x={8} y={size.height - 8} fontSize={11} fontFamily="sans-serif" fill={colours.muted}>
          Preview map
        </Text>
      </Svg>
    </View>
  );
}

export function standInMaps(phone: SimulatedPhone): Pick<NativeViews, 'RouteMap' | 'PinMap'> {
  function RouteMap({ onUnavailable, ...places }: RouteMapProps): ReactNode {
    const { colours } = useTheme();
    return (
      <Chart phone={phone} onUnavailable={onUnavailable}>
        {size => {
          const { route, start, destination } = sketchRoute(places, { ...size, padding: 32 });
          return (
            <>
              <Polyline
                points={route.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={colours.primary}
                strokeWidth={3}
                strokeLinejoin="round"
              />
              <Marker at={destination} kind="destination" />
              <Marker at={start} kind="start" />
              {route.slice(-1).map(last => (
                <Marker key="last" at={last} kind="last" />
              ))}
            </>
          );
        }}
      </Chart>
    );
  }

  function PinMap({ centre = MARINA, pin, onPin, onUnavailable }: PinMapProps): ReactNode {
    const pixelOf = ({ lat, lon }: Position, { width, height }: Size): Pixel => ({
      x: width / 2 + (lon - centre.lon) / DEGREES_PER_PIXEL,
      y: height / 2 - (lat - centre.lat) / DEGREES_PER_PIXEL,
    });
    return (
      <Chart
        phone={phone}
        onUnavailable={onUnavailable}
        onTap={(east, north) =>
          onPin({
            lat: centre.lat + north * DEGREES_PER_PIXEL,
            lon: centre.lon + east * DEGREES_PER_PIXEL,
          })
        }
      >
        {size => pin && <Marker at={pixelOf(pin, size)} kind="pin" />}
      </Chart>
    );
  }

  return { RouteMap, PinMap };
}

function Marker({ at, kind }: { at: Pixel; kind: MapDotKind }): ReactNode {
  const { colours } = useTheme();
  const { radius, fill, ring } = MAP_DOTS[kind];
  return (
    <Circle
      cx={at.x}
      cy={at.y}
      r={radius + 1}
      fill={colours[fill]}
      stroke={colours[ring]}
      strokeWidth={2}
    />
  );
}
