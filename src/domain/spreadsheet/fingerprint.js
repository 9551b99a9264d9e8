// The largest prime below 2^45, so that every step stays an exact integer.
const MODULUS = 35184372088777;
const REMEMBERED_FILES = 100;

function hash(text) {
  let sum = 7;
  for (let at = 0; at < text.length; at += 1)
    sum = (sum * 251 + text.charCodeAt(at)) % MODULUS;
  return sum;
}

/** The same for the same cells, however the file is named, separated or sorted. */
export const fingerprintOf = ({ rows }) =>
  rows
    .map(({ cells }) => hash(cells.filter(Boolean).sort().join('\n')))
    .reduce((sum, each) => (sum + each) % MODULUS, 0)
    .toString(36);

export const withImport = (imports, entry) =>
  [
    ...imports.filter(({ fingerprint }) => fingerprint !== entry.fingerprint),
    entry,
  ].slice(-REMEMBERED_FILES);
