import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TOUCH } from './tokens';
import { Touchable } from './Touchable';

const useStyles = makeStyles(theme => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: theme.track,
    borderRadius: radius.control,
  },
  // The border is the track showing through, and keeps the whole height tappable.
  segment: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs - 1,
    borderWidth: 3,
    borderColor: theme.track,
    borderRadius: radius.control,
  },
  checked: { backgroundColor: theme.raised },
}));

/** A radio group. `options` are `{ value, label }`, with a `spoken` name if the label is short. */
export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.spoken ?? option.label}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Text variant="control" tone={checked ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
