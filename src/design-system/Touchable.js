import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  dimmed: { opacity: 0.55 },
  shaded: { backgroundColor: '#8888' },
});

/**
 * Anything that can be tapped. `label` is its accessible name, unless its text is.
 * While pressed it is `dimmed`, or `shaded` if it has nothing of its own to dim.
 */
export function Touchable({
  label,
  role = 'button',
  whilePressed = 'dimmed',
  selected,
  disabled,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        disabled && styles.disabled,
        pressed && styles[whilePressed],
      ]}
      {...props}
    />
  );
}
