import { Children } from 'react';
import { View } from 'react-native';
import { Heading, Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

const useStyles = makeStyles(theme => ({
  card: {
    backgroundColor: theme.surface,
    borderColor: theme.line,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.sm },
  divided: { borderTopWidth: 1, borderColor: theme.line },
  section: { gap: 6 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  footnote: { paddingHorizontal: space.xs },
  shrink: { flexShrink: 1 },
  slice: {
    backgroundColor: theme.surface,
    borderColor: theme.line,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));

export function Card({ padded, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded, style]} {...props} />
  );
}

/** A card with a line between each of its children. */
export function RowGroup({ children, ...props }) {
  const styles = useStyles();
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, at) => (
        <View key={child.key} style={at > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

/** One row of a recycled list; the rows together look like a RowGroup. */
export function CardSlice({ isFirst, isLast, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
      {...props}
    />
  );
}

/** `aside` is text or an element at the title's far end. */
export function SectionTitle({ title, aside, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.title, style]}>
      <Heading level={2} variant="label" tone="muted" style={styles.shrink}>
        {title}
      </Heading>
      {typeof aside === 'string' ? (
        <Text variant="label" tone="muted">
          {aside}
        </Text>
      ) : (
        aside
      )}
    </View>
  );
}

export function Section({ title, aside, footnote, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.section} {...props}>
      <SectionTitle title={title} aside={aside} />
      {children}
      {footnote && (
        <Text variant="caption" tone="muted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}
