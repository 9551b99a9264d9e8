import { useDeferredValue } from 'react';

/** Draws its children just after the rest, so that a screen opens on what is at its top. */
export function Later({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
