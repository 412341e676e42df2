import type { ComponentType } from 'react';
import type { Position } from '../../domain/position';

/** Fills its parent and frames the route, start and destination. */
export interface RouteMapProps {
  /** Oldest first. The last one is marked as the last position. */
  route: Position[];
  start: Position;
  destination: Position;
  /** Called when there is no token or the map cannot load, so that text can take its place. */
  onUnavailable: () => void;
}

/** Fills its parent. A tap moves the pin. */
export interface PinMapProps {
  /** Where the map opens. Without it, the map shows the world. */
  centre?: Position;
  pin?: Position;
  onPin: (position: Position) => void;
  onUnavailable: () => void;
}

/** The system's date and time picker. It is shown while mounted. */
export interface DateTimePickerProps {
  value: number;
  min: number;
  max: number;
  /** Android's time dialog ignores `min` and `max`, so the caller still validates. */
  onChange: (at: number) => void;
  /** Called when a picker that is a dialog (Android) has closed. The inline one never closes. */
  onClose: () => void;
}

export interface NativeViews {
  RouteMap: ComponentType<RouteMapProps>;
  PinMap: ComponentType<PinMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
