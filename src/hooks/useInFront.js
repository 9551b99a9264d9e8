import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAway = () => ['background', 'inactive'].includes(AppState.currentState);

/** Whether the player can see this screen now. */
export function useInFront() {
  const away = useSyncExternalStore(subscribe, isAway);
  return useIsFocused() && !away;
}
