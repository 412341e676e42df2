import type { AxiosInstance } from 'axios';
import type { Auth } from 'firebase/auth';
import type { Clock } from '../../domain/time';
import type { Bluetooth } from './bluetooth';
import type { AudioPlayer, Device, Haptics, Network } from './device';
import type { Locator, PlaceSearch, Tracker } from './location';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { PhoneStorage } from './storage';
import type { AddressBook, Dialogs, PhotoPicker, Sharing } from './systemUi';

/** Everything outside the app's own code. Each entry point hands in its own set. */
export interface Adapters {
  /** Its `baseURL` is where the Cloud Functions are. */
  http: AxiosInstance;
  auth: Auth;
  /** Where Firebase Hosting serves the privacy page. */
  siteUrl: string;
  clock: Clock;
  storage: PhoneStorage;
  device: Device;
  network: Network;
  permissions: Permissions;
  locator: Locator;
  tracker: Tracker;
  placeSearch: PlaceSearch;
  notifier: Notifier;
  dialogs: Dialogs;
  sharing: Sharing;
  addressBook: AddressBook;
  photoPicker: PhotoPicker;
  bluetooth: Bluetooth;
  audio: AudioPlayer;
  haptics: Haptics;
}
