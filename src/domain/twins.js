import { colorOf } from './color';
import { mapChanged } from './data';
import { memoize } from './memo';
import { MAX_TWIN_NUMBER } from './vocabulary';

// Twins are discs whose rows would look the same, so each gets a number.

const looksOf = memoize(disc =>
  `${disc.name}\n${disc.mold ?? disc.name}\n${disc.plastic}\n${disc.weightG}\n${colorOf(disc.color).name}`.toLowerCase(),
);

export const areTwins = (a, b) => looksOf(a) === looksOf(b);

/** Disc id to number, in order of entry. Retired discs keep theirs. */
export const twinNumbers = memoize(discs => {
  const groups = new Map();
  discs.forEach(disc => {
    const group = groups.get(looksOf(disc));
    if (group) group.push(disc);
    else groups.set(looksOf(disc), [disc]);
  });
  const numbers = new Map();
  groups.forEach(group => {
    if (group.length < 2) return;
    let highest = group.reduce(
      (most, disc) => Math.max(most, disc.twinNumber ?? 0),
      0,
    );
    const taken = new Set();
    group.forEach(({ id, twinNumber }) => {
      const isFree = twinNumber && !taken.has(twinNumber);
      if (!isFree) highest += 1;
      numbers.set(id, isFree ? twinNumber : highest);
      taken.add(twinNumber);
    });
  });
  return numbers;
});

/** Stores the numbers of the twins of `examples`, so that one leaving or joining shifts none. */
export function pinTwinNumbers(discs, examples) {
  const looks = new Set(examples.map(looksOf));
  const numbers = twinNumbers(discs);
  return mapChanged(discs, disc => {
    const twinNumber = numbers.get(disc.id) ?? disc.twinNumber;
    return looks.has(looksOf(disc)) &&
      twinNumber !== disc.twinNumber &&
      twinNumber <= MAX_TWIN_NUMBER
      ? { ...disc, twinNumber }
      : disc;
  });
}
