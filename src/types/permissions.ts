export type PermissionKind = 'location' | 'notifications' | 'contacts' | 'bluetooth';

/**
 * `limited` is location that is approximate, only while using the app, or switched off on Android;
 * notifications without Android's exact alarms; or a chosen few of the contacts. `blocked` can be
 * changed only in the system's Settings.
 */
export type PermissionState = 'granted' | 'limited' | 'askable' | 'blocked';

export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionState>;
  request(kind: PermissionKind): Promise<PermissionState>;
  openSettings(kind: PermissionKind): Promise<void>;
}

export function isAllowed(state: PermissionState): boolean {
  return state === 'granted' || state === 'limited';
}
