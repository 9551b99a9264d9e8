import { Platform, Pressable, StyleSheet } from 'react-native';
import { withPressedLook } from './pressedLook';

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});

// In a browser a button cannot be selected, only pressed.
const SELECTED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** Anything that can be tapped. `label` is its accessible name, unless its text is. */
export function Touchable({
  label,
  role = 'button',
  selected,
  disabled,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={withPressedLook([style, disabled && styles.disabled])}
      {...{ [SELECTED]: selected }}
      {...props}
    />
  );
}
