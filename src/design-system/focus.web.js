import { TextInput } from 'react-native';

export const focusedInput = () => TextInput.State.currentlyFocusedField();

/** Leaves focus alone if a field of the same sheet has taken it. */
export function focusOn(view) {
  if (view && !view.parentElement.contains(document.activeElement))
    view.focus({ preventScroll: true });
}

export function rememberFocus() {
  const element = document.activeElement;
  return () => element?.focus({ preventScroll: true });
}
