import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  canScheduleExactAlarms,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import {
  isAllowed,
  type PermissionKind,
  type Permissions,
  type PermissionState,
} from '../types/permissions';

type Mode = 'check' | 'request';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_10 = 29;
const ANDROID_12 = 31;

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'limited',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

async function statesOf(mode: Mode, permissions: Permission[]): Promise<PermissionState[]> {
  const statuses = await (mode === 'check' ? checkMultiple : requestMultiple)(permissions);
  return permissions.map(permission => STATES[statuses[permission]]);
}

/** Granted only when every one of them is. */
async function stateOf(mode: Mode, ...permissions: Permission[]): Promise<PermissionState> {
  const states = await statesOf(mode, permissions);
  return states.find(state => state !== 'granted') ?? 'granted';
}

async function iosLocation(mode: Mode): Promise<PermissionState> {
  // Asked for "always" straight away, iOS says granted when the answer was "while using".
  const whileUsing = await stateOf(mode, IOS.LOCATION_WHEN_IN_USE);
  if (whileUsing !== 'granted') return whileUsing;
  const always = await stateOf(mode, IOS.LOCATION_ALWAYS);
  return always === 'granted' && (await checkLocationAccuracy()) === 'full' ? 'granted' : 'limited';
}

/** Android's permissions stay granted while the system's own Location switch is off. */
async function isLocationSwitchedOff(): Promise<boolean> {
  return Platform.OS === 'android' && !(await isLocationEnabled());
}

async function androidLocation(mode: Mode): Promise<PermissionState> {
  // Android ignores a request for the precise location alone.
  const [precise, approximate] = await statesOf(mode, [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  if (precise !== 'granted') return approximate === 'granted' ? 'limited' : precise;
  // Not blocked, so that the tracker runs and has a fix as soon as the switch is turned on.
  if (await isLocationSwitchedOff()) return 'limited';
  if (Number(Platform.Version) < ANDROID_10) return 'granted';
  const always = await stateOf(mode, ANDROID.ACCESS_BACKGROUND_LOCATION);
  return always === 'granted' ? 'granted' : 'limited';
}

function location(mode: Mode): Promise<PermissionState> {
  return Platform.OS === 'ios' ? iosLocation(mode) : androidLocation(mode);
}

async function notifications(mode: Mode): Promise<PermissionState> {
  const { status } =
    mode === 'check' ? await checkNotifications() : await requestNotifications(['alert', 'sound']);
  if (status !== 'granted' || Platform.OS === 'ios') return STATES[status];
  return (await canScheduleExactAlarms()) ? 'granted' : 'limited';
}

function contacts(mode: Mode): Promise<PermissionState> {
  return stateOf(mode, Platform.OS === 'ios' ? IOS.CONTACTS : ANDROID.READ_CONTACTS);
}

function bluetooth(mode: Mode): Promise<PermissionState> {
  if (Platform.OS === 'ios') return stateOf(mode, IOS.BLUETOOTH);
  // Before Android 12, a scan counted as finding out where the phone is.
  if (Number(Platform.Version) < ANDROID_12) return stateOf(mode, ANDROID.ACCESS_FINE_LOCATION);
  return stateOf(mode, ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT);
}

const KINDS = { location, notifications, contacts, bluetooth };

/** Whether GPS can be used without the system showing a prompt. */
export async function mayLocate(): Promise<boolean> {
  return isAllowed(await location('check'));
}

export function createPermissions(): Permissions {
  // Android says "blocked" only in answer to a request, so that answer is kept for later checks.
  const blocked = new Set<PermissionKind>();

  return {
    async check(kind) {
      const state = await KINDS[kind]('check');
      return state === 'askable' && blocked.has(kind) ? 'blocked' : state;
    },

    async request(kind) {
      const state = await KINDS[kind]('request');
      if (state === 'blocked') blocked.add(kind);
      return state;
    },

    async openSettings(kind) {
      if (kind === 'location' && (await isLocationSwitchedOff())) {
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      }
      if (kind !== 'notifications') return openSettings('application');
      const lacksOnlyAlarms = (await notifications('check')) === 'limited';
      return openSettings(lacksOnlyAlarms ? 'alarms' : 'notifications');
    },
  };
}
