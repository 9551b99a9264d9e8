import { useMemo } from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { homePose, keptInside } from '../../domain/dice/die';
import { STEP } from '../../domain/dice/physics';
import { momentOf } from '../../domain/dice/playback';
import { continueSearch, startSearch } from '../../domain/dice/steering';

// This fade stands in for motion, so reduced motion must not skip it too.
const FADE = { duration: 220, reduceMotion: ReduceMotion.Never };

/** Ends whatever the die was doing, and gives the number of the move that may now begin. */
export function seize(die) {
  'worklet';

  const move = die.move.get() + 1;
  die.move.set(move);
  die.opacity.set(1);
  return move;
}

/** Where the die is in a tray that may have changed size. */
export function poseIn(die, tray) {
  'worklet';

  const pose = die.pose.get();
  return pose ? keptInside(pose, tray) : homePose(tray);
}

function throwDie(die, request, onLanded, onSettled) {
  'worklet';

  const move = seize(die);
  const search = startSearch({ ...request, pose: poseIn(die, request.tray) });
  let shown = continueSearch(search);
  let start = null;
  let landed = false;

  const frame = now => {
    if (die.move.get() !== move) return;
    shown = shown ?? continueSearch(search);
    if (shown) {
      start = start ?? now;
      const moment = momentOf(shown, STEP + (now - start) / 1000);
      die.pose.set(moment.pose);
      if (moment.landed && !landed) scheduleOnRN(onLanded);
      landed = moment.landed;
      if (moment.settled) {
        scheduleOnRN(onSettled, request.seed);
        return;
      }
    }
    requestAnimationFrame(frame);
  };
  requestAnimationFrame(frame);
}

function fadeOnto(die, { tray, faces, seed }, onSettled) {
  'worklet';

  seize(die);
  die.pose.set(homePose(tray, faces[0]));
  die.opacity.set(0);
  die.opacity.set(
    withTiming(1, FADE, finished => {
      if (finished) scheduleOnRN(onSettled, seed);
    }),
  );
}

function putBack(die) {
  'worklet';

  seize(die);
  die.pose.set(null);
}

/** The die's `state`, which lives on the UI thread, and what the JS thread can ask of it. */
export function useDie() {
  const pose = useSharedValue(null);
  const opacity = useSharedValue(1);
  const move = useSharedValue(0);

  return useMemo(() => {
    const state = { pose, opacity, move };
    return {
      state,
      throw: (...args) => scheduleOnUI(throwDie, state, ...args),
      fade: (...args) => scheduleOnUI(fadeOnto, state, ...args),
      putBack: () => scheduleOnUI(putBack, state),
    };
  }, [pose, opacity, move]);
}
