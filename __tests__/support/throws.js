// Seeded throws, and the faults that can be seen in their poses. The tests run a sample, and
// scripts/check-dice.mjs runs 100,000.
import { homePose, keptInside, topFace } from '../../src/domain/dice/die';
import { GRAVITY, INERTIA, STEP } from '../../src/domain/dice/physics';
import { carried } from '../../src/domain/dice/playback';
import { between, randomSource } from '../../src/domain/dice/random';
import { continueSearch, startSearch } from '../../src/domain/dice/steering';
import { viewOf } from '../../src/domain/dice/view';

/** In points: a usual phone, the smallest tray, a large phone, and a tablet each way up. */
export const TRAY_SIZES = [
  [358, 420],
  [288, 150],
  [398, 560],
  [600, 900],
  [900, 420],
];
/** In half-edges a second: a tap on Roll, a thumb that stopped, and flicks from faint to wild. */
const STRENGTHS = [null, null, 0, 1, 12, 25, 500];

export const LIMITS = {
  seconds: [0.8, 2.5],
  tiltDegrees: 0.5,
  /** In half-edges: about two points. */
  overlap: 0.05,
  /** What is left unsolved as the die rests: the energy to lift it a fortieth of a point. */
  energy: GRAVITY * 0.0006,
};

/** A function like Math.random. */
export function seeded(seed) {
  const source = randomSource(seed);
  return () => between(source, 0, 1);
}

export function steer(request) {
  const search = startSearch(request);
  let shown = null;
  while (!shown) shown = continueSearch(search);
  return { ...shown, tries: search.tries };
}

/** Each throw starts where the last one ended, or sometimes in the middle of it, or in the hand. */
export function* throwsOf(count, seed) {
  const random = seeded(seed);
  const oneOf = list => list[Math.floor(random() * list.length)];
  let view;
  let pose;
  for (let index = 0; index < count; index += 1) {
    if (index % 20 === 0) {
      view = viewOf(...TRAY_SIZES[(index / 20) % TRAY_SIZES.length]);
      pose = homePose(view.tray);
    }
    const { tray } = view;
    const strength = oneOf(STRENGTHS);
    const heading = random() * 2 * Math.PI;
    const along = length => [
      length * Math.cos(heading),
      length * Math.sin(heading),
    ];
    const flick = strength === null ? null : along(strength);
    if (flick) pose = carried(pose, along(random() * 4), tray);
    const request = {
      pose,
      tray,
      flick,
      faces: [oneOf([0, 1, 2, 3, 4, 5])],
      seed: random(),
    };
    const shown = steer(request);
    yield { ...request, ...shown, view };
    pose = random() < 0.15 ? oneOf(shown.poses) : shown.poses.at(-1);
  }
}

export const apart = (a, b) =>
  Math.hypot(...a.map((value, index) => value - b[index]));

/** From two poses a step apart, so that it owes nothing to the solver's own books. */
function energyOf(from, to) {
  const speed = apart(from.position, to.position) / STEP;
  const half = 2 * Math.asin(apart(from.rotation, to.rotation) / 2);
  const spin = (2 * Math.tan(half)) / STEP;
  return speed ** 2 / 2 + (INERTIA * spin ** 2) / 2 + GRAVITY * to.position[2];
}

export function measure({ poses, tray, landing, turned }) {
  const { face, level } = topFace(poses.at(-1).rotation);
  let overlap = 0;
  let energy = -Infinity;
  for (let step = 1; step < poses.length; step += 1) {
    const pose = poses[step];
    overlap = Math.max(
      overlap,
      apart(pose.position, keptInside(pose, tray).position),
    );
    // A turn blended into the first flight is no contact, and is not free of energy.
    if (step > (turned ? landing : 1)) {
      const before = energyOf(poses[step - 2], poses[step - 1]);
      energy = Math.max(energy, energyOf(poses[step - 1], pose) - before);
    }
  }
  return {
    face,
    seconds: (poses.length - 1) * STEP,
    tiltDegrees: (Math.acos(Math.min(1, level)) * 180) / Math.PI,
    overlap,
    energy,
  };
}

export function faultsOf(thrown, measured = measure(thrown)) {
  const { faces, pose, poses } = thrown;
  const [shortest, longest] = LIMITS.seconds;
  const sound = {
    'wrong face': faces.includes(measured.face),
    cocked: measured.tiltDegrees <= LIMITS.tiltDegrees,
    'left the tray': measured.overlap <= LIMITS.overlap,
    'gained energy': measured.energy <= LIMITS.energy,
    'too quick or slow':
      measured.seconds >= shortest && measured.seconds <= longest,
    'jumped at the start':
      apart(pose.position, poses[0].position) <= LIMITS.overlap &&
      apart(pose.rotation, poses[0].rotation) < 1e-9,
  };
  return Object.keys(sound).filter(fault => !sound[fault]);
}
