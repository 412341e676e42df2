import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { MINUTE } from '../../../domain/time';
import { ThemeProvider } from '../../theme/ThemeContext';
import { createViews } from '../createViews';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  LineLayer: 'LineLayer',
  CircleLayer: 'CircleLayer',
  StyleURL: { Dark: 'dark', Outdoors: 'outdoors' },
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));
jest.useFakeTimers();

const WEST = { lat: -16.8, lon: 179.9 };
const EAST = { lat: -16.7, lon: -179.9 };
const onUnavailable = jest.fn();
const part = type => screen.UNSAFE_queryByType(type);

async function show(name, props, settings = { mapboxToken: 'pk.token' }) {
  const View = createViews(settings)[name];
  render(<View {...props} onUnavailable={onUnavailable} />, { wrapper: ThemeProvider });
  await act(async () => {});
}

function showRoute(settings) {
  return show('RouteMap', { start: WEST, destination: EAST, route: [WEST, EAST] }, settings);
}

function framedWidth() {
  const { ne, sw } = part('Camera').props.bounds;
  return ne[0] - sw[0];
}

beforeEach(() => jest.clearAllMocks());

describe('a map is unavailable', () => {
  test('without a token, and is never made', async () => {
    await showRoute({});
    expect(part('MapView')).toBeNull();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('when Mapbox cannot start', async () => {
    setAccessToken.mockRejectedValueOnce(new Error('No OpenGL'));
    await showRoute();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('when it fails before it has drawn', async () => {
    await showRoute();
    fireEvent(part('MapView'), 'mapLoadingError');
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('when it neither draws nor fails', async () => {
    await showRoute();
    act(() => jest.advanceTimersByTime(MINUTE));
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

test('a map that has drawn stays when a tile fails', async () => {
  await showRoute();
  fireEvent(part('MapView'), 'didFinishLoadingMap');
  fireEvent(part('MapView'), 'mapLoadingError');
  act(() => jest.advanceTimersByTime(MINUTE));
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('Mapbox gets no telemetry', async () => {
  await showRoute();
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test.each([
  ['dark', 'dark'],
  ['light', 'outdoors'],
])('in %s mode the style is %s', async (scheme, style) => {
  useColorScheme.mockReturnValue(scheme);
  await showRoute();
  expect(part('MapView').props.styleURL).toBe(style);
});

describe('the route map', () => {
  test('leaves drags to the page', async () => {
    await showRoute();
    expect(part('MapView').props).toMatchObject({ scrollEnabled: false, pitchEnabled: false });
  });

  test('frames a route across the antimeridian tightly', async () => {
    await showRoute();
    expect(framedWidth()).toBeCloseTo(0.2);
  });

  test('has water around a boat that has not moved', async () => {
    await show('RouteMap', { start: WEST, destination: WEST, route: [] });
    expect(framedWidth()).toBeGreaterThan(0);
  });
});

describe('the pin map', () => {
  test('opens on its centre', async () => {
    await show('PinMap', { centre: WEST });
    expect(part('Camera').props.defaultSettings.centerCoordinate).toEqual([179.9, -16.8]);
  });

  test('gives a real longitude for a tap beyond the antimeridian', async () => {
    const onPin = jest.fn();
    await show('PinMap', { onPin });
    fireEvent.press(part('MapView'), { geometry: { coordinates: [181, -16.8] } });
    expect(onPin).toHaveBeenCalledWith({ lat: -16.8, lon: -179 });
  });
});
