'worklet';

import { FACES, keptInside, topFace } from './die';
import { aimOf, launch } from './launch';
import { STEP, simulate } from './physics';
import { randomSource } from './random';
import { compose, cross, dot, rotationAbout } from './space';

// Steering is a search: throws are simulated from the die's true pose until one happens to end on
// the chosen face, and that one is shown.

const MIN_STEPS = Math.ceil(0.8 / STEP);
const MAX_STEPS = Math.floor(2.4 / STEP);
const TRIES_A_FRAME = 8;
const MAX_TRIES = 24;
/** A marking within about 70° of upright reads without tilting the head. */
const READABLE = 0.35;

const RANK = { none: 0, otherFace: 1, chosenFace: 2, readable: 3 };

function rankOf({ poses, settled }, faces) {
  if (!settled || poses.length <= MIN_STEPS) return RANK.none;
  const { face, upright } = topFace(poses[poses.length - 1].rotation);
  if (!faces.includes(face)) return RANK.otherFace;
  return upright > READABLE ? RANK.readable : RANK.chosenFace;
}

/**
 * The same throw, ending on one of `faces`. The die gains a quarter or half turn during its first
 * flight; a cube so turned fills the same space, so everything after the landing still holds.
 */
function turnedOnto({ poses, landing }, faces, tray) {
  const landed = FACES[topFace(poses[poses.length - 1].rotation).face];
  const beside = faces
    .map(face => FACES[face].normal)
    .find(normal => dot(normal, landed.normal) === 0);
  const axis = beside ? cross(beside, landed.normal) : landed.up;
  const angle = beside ? Math.PI / 2 : Math.PI;
  return poses.map(({ position, rotation }, step) => {
    const flown = Math.min(1, step / (landing - 1));
    const turn = rotationAbout(axis, angle * flown * flown * (3 - 2 * flown));
    const pose = { position, rotation: compose(rotation, turn) };
    return flown < 1 ? keptInside(pose, tray) : pose;
  });
}

/** Begins the search for a throw from `pose` that ends on one of `faces`. */
export function startSearch({ pose, tray, faces, flick, seed }) {
  const random = randomSource(seed);
  const aim = aimOf(pose, flick, random);
  return {
    pose,
    tray,
    faces,
    random,
    aim,
    tries: 0,
    best: null,
    rank: RANK.none,
  };
}

/** One frame's share of the search. Gives the throw to show, or null while it is still looking. */
export function continueSearch(state) {
  const search = state;
  const { pose, tray, faces, random, aim } = search;
  const limit = search.tries + TRIES_A_FRAME;
  while (search.tries < limit && search.rank < RANK.readable) {
    const tried = simulate(launch(pose, aim, random), tray, MAX_STEPS);
    const rank = rankOf(tried, faces);
    search.tries += 1;
    if (rank > search.rank) {
      search.best = tried;
      search.rank = rank;
    }
  }

  const { best, rank, tries } = search;
  const looking =
    rank === RANK.none || (rank < RANK.readable && tries < MAX_TRIES);
  if (looking) return null;
  const turned = rank === RANK.otherFace;
  return {
    poses: turned ? turnedOnto(best, faces, tray) : best.poses,
    landing: best.landing,
    turned,
  };
}
