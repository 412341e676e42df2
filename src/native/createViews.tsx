import { Platform } from 'react-native';
import type { AppSettings } from '../config/appSettings';
import type { NativeViews } from '../types/nativeViews';
import { DateTimeDialogs, DateTimeWheels } from './DateTimePickers';
import { createMapboxStarter } from './maps/mapboxStarter';
import { PinMap } from './maps/PinMap';
import { RouteMap } from './maps/RouteMap';

export function createViews({ mapboxToken }: Pick<AppSettings, 'mapboxToken'>): NativeViews {
  const startMapbox = createMapboxStarter(mapboxToken);
  return {
    RouteMap: props => <RouteMap {...props} startMapbox={startMapbox} />,
    PinMap: props => <PinMap {...props} startMapbox={startMapbox} />,
    DateTimePicker: Platform.OS === 'ios' ? DateTimeWheels : DateTimeDialogs,
  };
}
