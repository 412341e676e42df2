import { AppState, Platform } from 'react-native';

export function runOn(os, version = 36) {
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Sets the app's state, and returns a function that changes it as the system would. */
export function launchIn(initialState) {
  const listeners = new Set();
  AppState.currentState = initialState;
  AppState.addEventListener.mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async function moveTo(state) {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
    await settle();
  };
}

export function settle() {
  return new Promise(resolve => setImmediate(resolve));
}

export function isPending(promise) {
  return Promise.race([promise.then(() => false), settle().then(() => true)]);
}
