import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });

/** A Pressable's `style`, dimmed while it is pressed. */
export const withPressedLook =
  style =>
  ({ pressed }) => [style, pressed && styles.pressed];
