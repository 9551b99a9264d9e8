'worklet';

import { GRAVITY } from './physics';
import { between } from './random';
import { clamp } from './space';

/** Across the tray, in half-edges a second. */
const SPEED = { weakest: 7, usual: 17, hardest: 30 };
/** How high the die's middle rises, so that throwing it again in the air never lifts it further. */
const APEX = 3;
/** Below this speed a flick has no direction to speak of. */
const STILL = 0.5;

/**
 * The heading and speed of a throw. A flick is the thumb's [x, y] velocity; without one the die
 * is sent across the middle of the tray, where it has room to run.
 */
export function aimOf(pose, flick, random) {
  const strength = flick ? Math.hypot(flick[0], flick[1]) : SPEED.usual;
  const [x, y] = pose.position;
  return {
    heading:
      flick && strength > STILL
        ? Math.atan2(flick[1], flick[0])
        : Math.atan2(-y, -x) + between(random, -0.6, 0.6),
    speed: clamp(strength, SPEED.weakest, SPEED.hardest),
  };
}

/** One way to make that throw from `pose`: within 10% of its velocity, and with a spin of its own. */
export function launch(pose, { heading, speed }, random) {
  const bearing = heading + between(random, -0.1, 0.1);
  const pace = speed * between(random, 0.9, 1.1);
  const rise = Math.max(0, APEX - pose.position[2]);
  // A thrown die mostly tumbles forwards, about an axis that lies across its path.
  const axis = bearing + Math.PI / 2 + between(random, -0.9, 0.9);
  const tumble = between(random, 9, 15) + speed * 0.15;
  return {
    position: pose.position,
    rotation: pose.rotation,
    velocity: [
      pace * Math.cos(bearing),
      pace * Math.sin(bearing),
      Math.sqrt(2 * GRAVITY * rise) * between(random, 0.9, 1.1),
    ],
    spin: [
      tumble * Math.cos(axis),
      tumble * Math.sin(axis),
      between(random, -8, 8),
    ],
  };
}
