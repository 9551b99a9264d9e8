import { StyleSheet, View } from 'react-native';
import Animated, { SlideInRight } from 'react-native-reanimated';
import { Icon } from '../../design-system/Icon';
import { Text } from '../../design-system/Text';
import { makeStyles } from '../../design-system/theme';
import { Touchable } from '../../design-system/Touchable';
import { commandsFor } from './discCommands';

const ENTERING = SlideInRight.duration(160);

const useStyles = makeStyles(theme => {
  const command = {
    minWidth: 76,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return {
    row: {
      ...StyleSheet.absoluteFill,
      overflow: 'hidden',
      pointerEvents: 'box-none',
    },
    tray: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      flexDirection: 'row',
    },
    first: { ...command, backgroundColor: theme.inverse },
    second: { ...command, backgroundColor: theme.accent },
  };
});

/** Slides over the end of a swiped row, leaving its name in view. */
export function SwipeCommands({ disc, onChosen }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Animated.View entering={ENTERING} style={styles.tray}>
        {commandsFor(disc).map(({ name, label, icon, run }, at) => {
          const tone = at ? 'onAccent' : 'onInverse';
          const choose = () => {
            onChosen();
            run([disc]);
          };
          return (
            <Touchable
              key={name}
              label={label}
              onPress={choose}
              style={at ? styles.second : styles.first}
            >
              <Icon name={icon} size={20} tone={tone} />
              <Text variant="label" tone={tone}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Animated.View>
    </View>
  );
}
