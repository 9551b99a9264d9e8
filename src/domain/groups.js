import { memoize } from './memo';

const NONE = [];

/** A Map from each key to its records, in their given order. */
export function groupsOf(records, keyOf) {
  const groups = new Map();
  records.forEach(record => {
    const key = keyOf(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  });
  return groups;
}

/** Gives `(records, key)` => the records with that key, by a remembered index. */
export function groupIndex(keyOf) {
  const indexOf = memoize(records => groupsOf(records, keyOf));
  return (records, key) => indexOf(records).get(key) ?? NONE;
}
