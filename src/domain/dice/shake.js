'worklet';

import { dot, mix } from './space';

// A shake is several hard strokes, each against the last. Walking is too soft, running is hard in
// one direction only, and a bump is over too soon.

/** In m/s², beyond what free fall can give. */
const STROKE_FORCE = 13;
const STROKES = 4;
const STROKE_MS = { min: 60, max: 400 };
/** Gravity is whatever changes more slowly than this. iOS readings include it and Android's do not. */
const GRAVITY_MS = 300;

export const UNSHAKEN = {
  time: null,
  gravity: null,
  stroke: null,
  strokes: 0,
  shaken: false,
};

/** The state after one accelerometer reading, [x, y, z] at `time` ms. `shaken` is true once a shake. */
export function afterReading(state, reading, time) {
  if (!state.gravity) return { ...state, time, gravity: reading };
  const elapsed = time - state.time;
  const gravity = mix(state.gravity, reading, elapsed / (elapsed + GRAVITY_MS));
  const force = reading.map((value, axis) => value - gravity[axis]);
  const next = { ...state, time, gravity, shaken: false };
  if (Math.hypot(...force) < STROKE_FORCE) return next;

  const pause = state.stroke ? time - state.stroke.time : Infinity;
  const stroke = { time, force };
  if (pause > STROKE_MS.max) return { ...next, stroke, strokes: 1 };
  if (pause < STROKE_MS.min || dot(force, state.stroke.force) > 0) return next;
  const strokes = state.strokes + 1;
  return { ...next, stroke, strokes, shaken: strokes === STROKES };
}
