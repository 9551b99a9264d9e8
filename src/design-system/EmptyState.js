import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Heading, Text } from './Text';
import { space } from './tokens';

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 56,
  },
  text: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 300, gap: space.sm, marginTop: space.sm },
});

/** Says that there is nothing here; `children` are the buttons for what to do next. */
export function EmptyState({ icon, title, detail, isScreen, children }) {
  const TitleText = isScreen ? Heading : Text;
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={44} tone="muted" />
      <TitleText variant="heading" style={styles.text}>
        {title}
      </TitleText>
      {detail ? (
        <Text tone="muted" style={styles.text}>
          {detail}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
