import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// The stack would hide a covered screen with display: none, which costs it its layout.
const SEE_THROUGH = { presentation: 'transparentModal' };
export const OPTIONS = { pushed: SEE_THROUGH, modal: SEE_THROUGH };

const styles = StyleSheet.create({
  shown: { flex: 1, contain: 'strict' },
  // A tab that is drawn ahead has yet to be laid out and measured.
  ahead: { flex: 1, contain: 'strict', visibility: 'hidden' },
  covered: { flex: 1, contain: 'strict', contentVisibility: 'hidden' },
});

/** Out of the keyboard's reach while covered; focus comes back to where it was. */
export function Coverable({ children }) {
  const isShown = useIsFocused();
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  const hidden = wasShown ? styles.covered : styles.ahead;
  const lastFocused = useRef();
  useLayoutEffect(() => {
    if (
      isShown &&
      lastFocused.current?.tagName === 'BUTTON' &&
      !document.activeElement.closest('[role="tablist"]')
    ) {
      requestAnimationFrame(() =>
        lastFocused.current.focus({ preventScroll: true }),
      );
    }
  }, [isShown]);
  return (
    <View
      onFocus={event => {
        lastFocused.current = event.target;
      }}
      style={isShown ? styles.shown : hidden}
    >
      {children}
    </View>
  );
}
