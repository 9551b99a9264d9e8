import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { SWIPE } from './swipeLimits';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/**
 * One gesture for a whole list, which costs far less than one in each row.
 * `onTouch` comes before a row hears of the touch.
 */
export function SwipeArea({ onSwipe, onTouch, children }) {
  const startX = useRef(0);
  const pan = usePanGesture({
    testID: 'swipe',
    activeOffsetX: [-SWIPE.across, SWIPE.across],
    failOffsetY: [-SWIPE.down, SWIPE.down],
    disableReanimated: true,
    onBegin: event => {
      startX.current = event.absoluteX;
    },
    onActivate: event =>
      onSwipe(event.absoluteX < startX.current ? 'left' : 'right'),
  });
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={pan} touchAction="pan-y" userSelect="auto">
        <View
          collapsable={false}
          onStartShouldSetResponderCapture={() => {
            onTouch();
            return false;
          }}
          style={styles.fill}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
