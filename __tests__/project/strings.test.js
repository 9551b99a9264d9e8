import { readdirSync, readFileSync } from 'node:fs';

const read = file => readFileSync(file, 'utf8');
const filesIn = folder =>
  readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`);
const source = filesIn('src')
  .filter(file => file.endsWith('.js'))
  .map(read)
  .join('\n');

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(zero|one|other)$/, '')
      : keysOf(value, `${prefix}${key}.`),
  );

/** Written out whole, or as a group whose member is chosen at run time. */
function isUsed(key) {
  const parts = key.split('.');
  const groups = parts
    .slice(1)
    .map((_, at) => `${parts.slice(0, at + 1).join('\\.')}\\.\\$\\{`);
  return new RegExp(
    `['"\`:](${[`${parts.join('\\.')}['"\`]`, ...groups].join('|')})`,
  ).test(source);
}

test.each(filesIn('src/i18n/en'))('every string of %s is used', file => {
  expect(keysOf(JSON.parse(read(file))).filter(key => !isUsed(key))).toEqual(
    [],
  );
});
