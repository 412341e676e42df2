import {
  ActivityType,
  DesiredAccuracy,
  LocationFilterPolicy,
  PersistMode,
  type Config,
} from 'react-native-background-geolocation';
import { MINUTE, SECOND } from '../../domain/time';
import type { Tracker } from '../types/location';
import { i18n } from '../i18n';

export type TrackingNotice = Parameters<Tracker['start']>[0];

const HEARTBEAT_SECONDS = 60;

/**
 * The library saves battery by turning GPS off when the phone seems still, as it does in a drifting
 * boat. All of that is switched off here: GPS stays on, and the app thins the stream itself.
 */
export function trackerConfig(notice?: TrackingNotice): Config {
  return {
    geolocation: {
      desiredAccuracy: DesiredAccuracy.High,
      activityType: ActivityType.OtherNavigation,
      distanceFilter: 0,
      disableElasticity: true,
      allowIdenticalLocations: true,
      pausesLocationUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      locationUpdateInterval: MINUTE,
      fastestLocationUpdateInterval: 30 * SECOND,
      locationAuthorizationRequest: 'Any',
      disableLocationAuthorizationAlert: true,
      // A rough position still narrows a search. By default, fixes worse than 100 m are dropped.
      filter: { policy: LocationFilterPolicy.PassThrough, trackingAccuracyThreshold: 0 },
    },
    activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
    persistence: { persistMode: PersistMode.None },
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      heartbeatInterval: HEARTBEAT_SECONDS,
      notification: {
        ...(notice && { title: notice.title, text: notice.body }),
        channelName: i18n.t('notices.trackingChannel'),
        smallIcon: 'drawable/ic_notification',
      },
    },
  };
}
