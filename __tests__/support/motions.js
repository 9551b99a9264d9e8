// Made-up accelerometer streams. A motion gives [x, y, z] in m/s², without gravity, at a time in seconds.
import { seeded } from './throws';

const wave = (hertz, time) => Math.sin(2 * Math.PI * hertz * time);
const during = (start, length, motion) => time =>
  time >= start && time < start + length ? motion(time - start) : [0, 0, 0];

export const shaking = (hertz, peak, length = 1.2) =>
  during(1, length, time =>
    [0.8, 0.6, 0].map(share => share * peak * wave(hertz, time)),
  );

/** Two steps a second, each with the jolt of a heel, and an arm that swings once to every two. */
export const walking = time => [
  5 * wave(1, time),
  2 * wave(2, time + 0.1),
  4 * wave(2, time) + 10 * Math.max(0, wave(2, time)) ** 12,
];

/** Each stride is a hard push, then free fall. */
export const running = time => [
  4 * wave(1.4, time),
  0,
  -9.8 + 30.8 * Math.max(0, wave(2.8, time)),
];

/** The phone dropped on a bench: one blow, and its ringing. */
export const bump = during(1, 1, time => [
  0,
  0,
  70 * Math.exp(-time * 22) * Math.cos(2 * Math.PI * 17 * time),
]);

/** `{ time, reading }` at `rate` a second, with sensor noise and with `gravity(time)` added. */
export function streamOf(motion, { rate, gravity, seconds = 6 }) {
  const random = seeded(0.9);
  return Array.from({ length: rate * seconds }, (_, index) => {
    const time = index / rate;
    return {
      time: time * 1000,
      reading: motion(time).map(
        (value, axis) => value + gravity(time)[axis] + (random() - 0.5) * 0.4,
      ),
    };
  });
}
