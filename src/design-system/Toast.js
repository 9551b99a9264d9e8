import { StyleSheet, View } from 'react-native';
import { Announcement } from './Announcement';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { COLUMN, radius, space } from './tokens';

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: COLUMN - space.xl,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.control,
    // What lies beneath can still be tapped.
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: 10, pointerEvents: 'none' },
});

/** `action` is an optional `{ label, onPress }`. */
export function Toast({ text, isError, action }) {
  const theme = useTheme();
  return (
    <View style={[styles.toast, { backgroundColor: theme.inverse }]}>
      {isError && <Icon name="alert-circle" tone="inverseAccent" />}
      <Announcement text={text} urgent={isError} style={styles.message}>
        <Text tone="onInverse">{text}</Text>
      </Announcement>
      {action && <Button kind="plain" tone="inverseAccent" {...action} />}
    </View>
  );
}
