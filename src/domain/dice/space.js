'worklet';

// Vectors are [x, y, z]: right, away from the player, up. Rotations are unit quaternions [w, x, y, z].

export function dot(a, b) {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a, b) {
  return [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
  ];
}

/** Scaled to length 1: a vector or a quaternion. */
export function unit(values) {
  const length = Math.hypot(...values);
  return values.map(value => value / length);
}

export function mix(from, to, share) {
  return from.map((value, index) => value + (to[index] - value) * share);
}

export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function rotationAbout(axis, angle) {
  const sine = Math.sin(angle / 2);
  return [Math.cos(angle / 2), axis[0] * sine, axis[1] * sine, axis[2] * sine];
}

/** The rotation `inner` followed by `outer`. */
export function compose(outer, inner) {
  const [a, b, c, d] = outer;
  const [w, x, y, z] = inner;
  return [
    a * w - b * x - c * y - d * z,
    a * x + b * w + c * z - d * y,
    a * y - b * z + c * w + d * x,
    a * z + b * y - c * x + d * w,
  ];
}

/** A rotation's matrix. Row `i` is the tray's axis `i` as the die sees it. */
export function matrixOf(rotation) {
  const w = rotation[0];
  const x = rotation[1];
  const y = rotation[2];
  const z = rotation[3];
  return [
    [1 - 2 * (y * y + z * z), 2 * (x * y - w * z), 2 * (x * z + w * y)],
    [2 * (x * y + w * z), 1 - 2 * (x * x + z * z), 2 * (y * z - w * x)],
    [2 * (x * z - w * y), 2 * (y * z + w * x), 1 - 2 * (x * x + y * y)],
  ];
}
