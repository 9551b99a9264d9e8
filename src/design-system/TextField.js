import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from './Announcement';
import { Input } from './Input';
import { Text } from './Text';
import { space } from './tokens';

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: space.xs },
});

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <Announcement urgent text={error}>
      <Text variant="caption" tone="danger" style={styles.inset}>
        {error}
      </Text>
    </Announcement>
  );
}

/** A labelled field with its error beneath it. Other props go to the input. */
export const TextField = memo(function TextField({
  label,
  error,
  children,
  ...props
}) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="muted" style={styles.inset}>
        {label}
      </Text>
      <Input label={label} invalid={Boolean(error)} {...props} />
      <FieldError error={error} />
      {children}
    </View>
  );
});
