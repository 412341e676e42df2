import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { AppSettings } from '../config/appSettings';
import type { Adapters } from '../types/adapters';
import { addressBook } from './addressBook';
import { createAudioPlayer } from './audio';
import { createAuth } from './auth';
import { createBluetooth } from './bluetooth';
import { createDevice } from './device';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { createLocator } from './locator';
import { createNetwork } from './network';
import { notifier } from './notifier';
import { createPermissions, mayLocate } from './permissions';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { createTracker } from './tracker';

export type PhoneAdapters = Omit<Adapters, 'placeSearch'>;

export function createAdapters(settings: AppSettings): PhoneAdapters {
  return {
    http: axios.create({ baseURL: settings.functionsUrl }),
    auth: createAuth(settings),
    siteUrl: settings.siteUrl,
    clock: { now: Date.now },
    storage: createAsyncStorage('due-ashore'),
    device: createDevice(),
    network: createNetwork(),
    permissions: createPermissions(),
    locator: createLocator(mayLocate),
    tracker: createTracker(mayLocate),
    notifier,
    dialogs,
    sharing,
    addressBook,
    photoPicker,
    bluetooth: createBluetooth(),
    audio: createAudioPlayer(),
    haptics,
  };
}
