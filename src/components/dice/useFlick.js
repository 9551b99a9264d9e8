import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { carried } from '../../domain/dice/playback';
import { fromScreen } from '../../domain/dice/view';
import { poseIn, seize } from './useDie';

/** A thumb anywhere on the tray picks the die up, and throws it as it lets go. */
export function useFlick({ die, view, still, onGrab, onFlick, onCancel }) {
  const grip = useSharedValue(null);

  return usePanGesture({
    // Sooner than the scroll view around the tray would take the touch.
    minDistance: 4,
    onActivate: () => {
      'worklet';

      grip.set({ move: seize(die), pose: poseIn(die, view.tray) });
      scheduleOnRN(onGrab);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';

      const held = grip.get();
      if (still || held?.move !== die.move.get()) return;
      die.pose.set(
        carried(
          held.pose,
          fromScreen(view, translationX, translationY),
          view.tray,
        ),
      );
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      'worklet';

      if (canceled) scheduleOnRN(onCancel);
      else scheduleOnRN(onFlick, fromScreen(view, velocityX, velocityY));
    },
  });
}
