import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** Whether this screen is on top, with the app in front. */
export function useInView(): boolean {
  const inFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  return useIsFocused() && inFront;
}
