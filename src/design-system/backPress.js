import { BackHandler } from 'react-native';

/** Android's back button. The latest listener alone is called. Gives the unsubscribe. */
export function onBackPress(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
