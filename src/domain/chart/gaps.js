import { stabilityOf } from '../flight';
import { DISC_TYPES, STABILITIES } from '../vocabulary';

const SLOTS = DISC_TYPES.flatMap(type =>
  STABILITIES.map(stability => ({
    key: `${stability} ${type}`,
    type,
    stability,
  })),
);

const slotOf = disc => `${stabilityOf(disc)} ${disc.type}`;

/** Each type and stability that none of `discs` has, within `filters` if any are set. */
export function gapsIn(discs, { type, stability } = {}) {
  const filled = new Set(discs.map(slotOf));
  return SLOTS.filter(
    slot =>
      !filled.has(slot.key) &&
      slot.type === (type ?? slot.type) &&
      slot.stability === (stability ?? slot.stability),
  );
}

/** `gaps`, each with the shelf discs among `allDiscs` that would fill it, least worn first. */
export function withFillers(gaps, allDiscs) {
  const fillers = new Map(gaps.map(gap => [gap.key, []]));
  for (const disc of allDiscs)
    if (disc.status === 'shelf') fillers.get(slotOf(disc))?.push(disc);
  return gaps.map(gap => ({
    ...gap,
    fillers: fillers.get(gap.key).sort((a, b) => a.wear - b.wear),
  }));
}
