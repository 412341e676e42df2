import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
