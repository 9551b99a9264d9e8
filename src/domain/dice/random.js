'worklet';

// Park and Miller's generator. Its state is plain data, so it can cross to the UI thread.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** A repeatable stream of numbers. `seed` is in [0, 1), as Math.random gives. */
export function randomSource(seed) {
  return { state: 1 + Math.floor(seed * (MODULUS - 1)) };
}

/** The stream's next number, from `min` up to but not including `max`. */
export function between(source, min, max) {
  const stream = source;
  stream.state = (stream.state * MULTIPLIER) % MODULUS;
  return min + ((max - min) * (stream.state - 1)) / (MODULUS - 1);
}
