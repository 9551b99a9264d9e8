import { AccessibilityInfo, TextInput } from 'react-native';

export const focusedInput = () => TextInput.State.currentlyFocusedInput();

/** Moves the screen reader to a view. */
export const focusOn = view =>
  view && AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/** Gives a function that puts focus back. A phone does not say where its screen reader is. */
export const rememberFocus = () => () => {};
