import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Later than a scroll view takes a touch, so that long content still scrolls.
const START = 16;
const FAR = 80;
const FAST = 700;

/** Lets a thumb pull the `sheet` down, and calls `onDismiss` if it pulls far or fast. */
export function useDragDown(sheet, onDismiss) {
  const pulled = useSharedValue(0);
  useEffect(() => pulled.set(0), [sheet, pulled]);

  const gesture = usePanGesture({
    activeOffsetY: START,
    failOffsetY: -START,
    onUpdate: ({ translationY }) => {
      'worklet';

      pulled.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';

      pulled.set(withTiming(0));
      if (!canceled && (translationY > FAR || velocityY > FAST))
        scheduleOnRN(onDismiss);
    },
  });
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: pulled.get() }],
  }));
  return { gesture, style };
}
