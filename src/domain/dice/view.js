'worklet';

// The eye looks down from the player's side, through a window that is parallel to the floor. So the
// floor stays a rectangle, the top face stays a square, and what is higher is larger and further up.

export const EYE = [0, -10, 29];
/** Drawing units in a half-edge: enough for whole numbers to be smooth, and those print fastest. */
export const GRAIN = 400;

/** How much of each wall shows, in half-edges. */
const WALLS = { side: 0.4, far: 1.25, near: 0.15 };
/** Room around the tray for a die that flies above its rim. */
const OVERHANG = { side: 0.6, far: 2 };

/** In points, and so is the die's half-edge: a tenth of the tray, but large enough to read. */
function scaleOf(width, height) {
  const roomy = Math.max(38, Math.sqrt(width * height) / 10);
  return Math.min(roomy, Math.min(width, height) / 6);
}

/**
 * How a tray fills `width` × `height` points. `floor`, `rim` and `canvas` are boxes in drawing
 * units, with the middle of the floor at 0, 0 and y downwards.
 */
export function viewOf(width, height) {
  const scale = scaleOf(width, height);
  const tray = [
    width / scale / 2 - WALLS.side,
    (height / scale - WALLS.far - WALLS.near) / 2,
  ];
  const box = (side, far, near) => ({
    x: -(tray[0] + side) * GRAIN,
    y: -(tray[1] + far) * GRAIN,
    width: 2 * (tray[0] + side) * GRAIN,
    height: (2 * tray[1] + far + near) * GRAIN,
  });
  return {
    scale,
    tray,
    floor: box(0, 0, 0),
    rim: box(WALLS.side, WALLS.far, WALLS.near),
    canvas: box(
      WALLS.side + OVERHANG.side,
      WALLS.far + OVERHANG.far,
      WALLS.near,
    ),
  };
}

/** A thumb's travel or velocity on the screen, as [x, y] in the tray. */
export function fromScreen({ scale }, right, down) {
  return [right / scale, -down / scale];
}
