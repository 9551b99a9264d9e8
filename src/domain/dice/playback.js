'worklet';

import { keptInside } from './die';
import { STEP } from './physics';
import { mix, unit } from './space';

/** How much of the thumb's travel the die follows, which leaves it room to fly. */
const FOLLOW = 0.45;
const HELD_HEIGHT = 1.7;

/** The pose `seconds` into a throw, and whether by then the die has landed and has settled. */
export function momentOf({ poses, landing }, seconds) {
  const last = poses.length - 1;
  const steps = seconds / STEP;
  if (steps >= last) return { pose: poses[last], landed: true, settled: true };
  const step = Math.floor(steps);
  const from = poses[step];
  const to = poses[step + 1];
  return {
    pose: {
      position: mix(from.position, to.position, steps - step),
      rotation: unit(mix(from.rotation, to.rotation, steps - step)),
    },
    landed: steps >= landing,
    settled: false,
  };
}

/** The die drawn along, and lifted, by a thumb that has moved by [x, y]. */
export function carried({ position: [x, y, z], rotation }, moved, tray) {
  const lifted = z + Math.hypot(moved[0], moved[1]) * FOLLOW;
  const position = [
    x + moved[0] * FOLLOW,
    y + moved[1] * FOLLOW,
    Math.max(z, Math.min(HELD_HEIGHT, lifted)),
  ];
  return keptInside({ position, rotation }, tray);
}
