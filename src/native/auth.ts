import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import type { AppSettings } from '../config/appSettings';
import { createSessionStorage } from './sessionStorage';

// Firebase's React Native build exports this, but its typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createAuth({ firebaseApiKey, firebaseProjectId }: AppSettings): Auth {
  const app = initializeApp({ apiKey: firebaseApiKey, projectId: firebaseProjectId });
  // A database of its own, which signing out does not clear.
  const sessionStorage = createSessionStorage(createAsyncStorage('install'));
  return initializeAuth(app, { persistence: getReactNativePersistence(sessionStorage) });
}
