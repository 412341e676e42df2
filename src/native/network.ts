import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types/device';

export function createNetwork(): Network {
  // Left on, the library asks a Google server every few seconds whether an iPhone is online.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // Null means not known yet, which is no reason to say "offline".
    onChange: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
