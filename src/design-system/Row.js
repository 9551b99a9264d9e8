import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './tokens';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});

/**
 * A line of a card: a title over an optional `detail`, with a `value` or other
 * `children` at its end. It is a button when it has `onPress`.
 */
export function Row({
  title,
  detail,
  value,
  icon,
  chevron,
  tone,
  iconTone = tone ?? 'muted',
  children,
  ...props
}) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={iconTone} />}
      <View style={styles.text}>
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {children}
      {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, value, detail].filter(Boolean).join(', ')}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

/** One choice of a radio group, ticked when it is the current one. */
export function ChoiceRow({ checked, ...props }) {
  return (
    <Row role="radio" aria-checked={checked} {...props}>
      {checked && <Icon name="checkmark" tone="accent" />}
    </Row>
  );
}
