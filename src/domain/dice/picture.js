'worklet';

import { CORE, FACES, ROUNDING } from './die';
import { cross, dot, matrixOf, unit } from './space';
import { EYE, GRAIN } from './view';

// The die is drawn as SVG paths of fixed colors, so that a frame changes nothing but their outlines.
// Every direction is the normal of one point of a rounded cube. A circle of directions around the
// light therefore traces a line of equal brightness, and one around the eye traces the silhouette.

/** Towards the light: high, to the left and a little beyond the tray. */
const LIGHT = unit([-0.33, 0.2, 0.92]);
/** Each tone covers what faces the light by at least this cosine. A level face is well inside one. */
export const TONES = [
  -0.32, -0.2, -0.08, 0.04, 0.16, 0.28, 0.4, 0.51, 0.61, 0.71, 0.8, 0.88, 0.95,
  0.985,
];
export const SHADOW_LAYERS = 8;

const SAMPLES = 20;
const CIRCLE = Array.from({ length: SAMPLES }, (_, index) => [
  Math.cos((2 * Math.PI * index) / SAMPLES),
  Math.sin((2 * Math.PI * index) / SAMPLES),
]);

/** Directions all round `axis`, at the angle from it whose cosine is given. */
function ringAround(axis, cosine) {
  const sine = Math.sqrt(1 - cosine * cosine);
  const u = unit(cross(axis, Math.abs(axis[0]) < 0.7 ? [1, 0, 0] : [0, 1, 0]));
  const v = cross(axis, u);
  return CIRCLE.map(point => {
    const a = point[0] * sine;
    const b = point[1] * sine;
    return [
      axis[0] * cosine + u[0] * a + v[0] * b,
      axis[1] * cosine + u[1] * a + v[1] * b,
      axis[2] * cosine + u[2] * a + v[2] * b,
    ];
  });
}

/** A normal that the eye sees, or else the nearest one on the silhouette. */
function inSight(normal, towardsEye, distance) {
  const facing = dot(normal, towardsEye);
  if (facing > 2 / distance) return normal;
  const across = 1 / Math.sqrt(1 - facing * facing);
  const x = (normal[0] - towardsEye[0] * facing) * across;
  const y = (normal[1] - towardsEye[1] * facing) * across;
  const z = (normal[2] - towardsEye[2] * facing) * across;
  // In perspective the silhouette leans towards the eye, by the angle that the die spans.
  const lean =
    (ROUNDING + CORE * (Math.abs(x) + Math.abs(y) + Math.abs(z))) / distance;
  if (facing > lean) return normal;
  return [
    x + towardsEye[0] * lean,
    y + towardsEye[1] * lean,
    z + towardsEye[2] * lean,
  ];
}

/** The path through the points of a rounded cube that have these normals. */
function outline(normals, core, rounding, plot) {
  let previous = normals[normals.length - 1];
  const corner = previous.map(value => (value < 0 ? -core : core));
  const at = (x, y, z) =>
    plot(
      corner[0] + x * rounding,
      corner[1] + y * rounding,
      corner[2] + z * rounding,
    );
  let path = 'M';
  for (let index = 0; index < normals.length; index += 1) {
    const from = previous;
    const to = normals[index];
    // Where a normal's sign changes, the line runs straight along an edge to the next corner.
    const crossings = [];
    for (let axis = 0; axis < 3; axis += 1) {
      if (from[axis] < 0 !== to[axis] < 0) {
        crossings.push({ axis, share: from[axis] / (from[axis] - to[axis]) });
      }
    }
    if (crossings.length > 1) crossings.sort((a, b) => a.share - b.share);
    for (let next = 0; next < crossings.length; next += 1) {
      const { axis, share } = crossings[next];
      const x = from[0] + (to[0] - from[0]) * share;
      const y = from[1] + (to[1] - from[1]) * share;
      const z = from[2] + (to[2] - from[2]) * share;
      path += at(x, y, z);
      corner[axis] = -corner[axis];
      path += at(x, y, z);
    }
    path += at(to[0], to[1], to[2]);
    previous = to;
  }
  return `${path}Z`;
}

/** Turns a point of the die into path coordinates, as seen from the eye. */
function seenFromEye([x, y, z], [right, away, up]) {
  const [r0, r1, r2] = right;
  const [a0, a1, a2] = away;
  const [u0, u1, u2] = up;
  const [eyeX, eyeY, eyeZ] = EYE;
  return (a, b, c) => {
    const zoom = eyeZ / (eyeZ - z - u0 * a - u1 * b - u2 * c);
    const across = eyeX + (x - eyeX + r0 * a + r1 * b + r2 * c) * zoom;
    const along = eyeY + (y - eyeY + a0 * a + a1 * b + a2 * c) * zoom;
    return `${Math.round(across * GRAIN)} ${Math.round(-along * GRAIN)} `;
  };
}

/** Layers from wide to narrow. The higher the die, the further they spread and the softer the edge. */
function shadowOf([x, y, z], [right, away, up], light) {
  // Sliding every point along the light to the floor flattens the pose, and the eye does the rest.
  const flatten = (row, axis) =>
    row.map((value, index) => value - (up[index] * LIGHT[axis]) / LIGHT[2]);
  const plot = seenFromEye(
    [x - (z * LIGHT[0]) / LIGHT[2], y - (z * LIGHT[1]) / LIGHT[2], 0],
    [flatten(right, 0), flatten(away, 1), [0, 0, 0]],
  );
  const normals = ringAround(light, 0);
  const blur = 0.06 + 0.14 * z;
  return Array.from({ length: SHADOW_LAYERS }, (_, layer) => {
    const inwards = layer / (SHADOW_LAYERS - 1);
    const core = Math.max(0, CORE - blur * inwards);
    return outline(normals, core, ROUNDING + blur * (1 - inwards) ** 2, plot);
  });
}

/** A face's marking: a list of [command, across, up], laid on the face. */
function printed(marking, { normal, up }, plot) {
  const [n0, n1, n2] = normal;
  const [u0, u1, u2] = up;
  const [r0, r1, r2] = cross(up, normal);
  let path = '';
  for (let index = 0; index < marking.length; index += 1) {
    const point = marking[index];
    const a = point[1];
    const b = point[2];
    path +=
      point[0] +
      plot(n0 + r0 * a + u0 * b, n1 + r1 * a + u1 * b, n2 + r2 * a + u2 * b);
  }
  return path;
}

/** The paths that draw the die in a pose, in painting order within each list. */
export function pictureOf({ position, rotation }, markings) {
  const matrix = matrixOf(rotation);
  const asDieSees = ([x, y, z]) =>
    [0, 1, 2].map(
      axis => matrix[0][axis] * x + matrix[1][axis] * y + matrix[2][axis] * z,
    );
  const light = asDieSees(LIGHT);
  const eye = asDieSees(EYE.map((value, axis) => value - position[axis]));
  const distance = Math.hypot(...eye);
  const towardsEye = unit(eye);
  const plot = seenFromEye(position, matrix);

  const surface = (axis, cosine) =>
    outline(
      ringAround(axis, cosine).map(normal =>
        inSight(normal, towardsEye, distance),
      ),
      CORE,
      ROUNDING,
      plot,
    );
  const inked = ink =>
    FACES.map((face, index) =>
      dot(face.normal, eye) > 1
        ? printed(markings[index][ink], face, plot)
        : '',
    ).join('');

  return {
    shadow: shadowOf(position, matrix, light),
    body: [
      surface(towardsEye, 0),
      ...TONES.map(cosine => surface(light, cosine)),
    ],
    inks: [inked('plain'), inked('accent')],
  };
}
