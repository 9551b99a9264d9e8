import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useNavigation } from '@react-navigation/native';

const isAway = () => ['background', 'inactive'].includes(AppState.currentState);

/** Whether the player can see this screen now. `useIsFocused` would redraw it for other screens' sake too. */
export function useInFront() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    onChange => {
      const appState = AppState.addEventListener('change', onChange);
      const stops = ['focus', 'blur'].map(event =>
        navigation.addListener(event, onChange),
      );
      return () => {
        appState.remove();
        stops.forEach(stop => stop());
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation.isFocused() && !isAway(),
  );
}
