import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { ThemeLastIfHidden } from '../design-system/theme';
import { SubscribeContext } from '../hooks/useData';
import { useStore } from '../store/store';

// Short enough that a screen is up to date before a swipe back can show it.
const COVERED_DELAY_MS = 250;

/** Passes the store's changes to a screen: at once in front, and after a pause while covered. */
export function ScreenData({ children }) {
  const isFocused = useIsFocused();
  const [{ subscribe, tell }] = useState(() => {
    const listeners = new Set();
    return {
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      tell: () => listeners.forEach(listener => listener()),
    };
  });

  useLayoutEffect(() => {
    let timer;
    const unsubscribe = useStore.subscribe(() => {
      clearTimeout(timer);
      if (isFocused) tell();
      else timer = setTimeout(tell, COVERED_DELAY_MS);
    });
    tell();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isFocused, tell]);

  return (
    <SubscribeContext value={subscribe}>
      <ThemeLastIfHidden isHidden={!isFocused}>{children}</ThemeLastIfHidden>
    </SubscribeContext>
  );
}
