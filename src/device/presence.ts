import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const isInBackground = () => AppState.currentState === 'background';

export function onForegroundChange(listener: (inForeground: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** A reason to try again, never a gate: phones are often wrong about being online. */
export function onReconnect(listener: () => void) {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
}
