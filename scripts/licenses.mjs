// Collects the licenses that About shows from the installed packages themselves.
// With --check it only says whether the collected file is up to date.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT = 'src/assets/licenses.json';
const WEB_RUNTIME = [
  '@tanstack/react-virtual',
  'react-dom',
  'react-native-web',
];
// What libraries depend on in order to be built, and no app holds.
const BUILD_TOOLS =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|(babel|hermes|jest)-|metro-(?!runtime)|(commander|find-up|glob|plist|react-devtools-core|semver|tinyglobby|ws|yargs)$)/;

const read = file => readFileSync(file, 'utf8');
const manifestIn = folder =>
  JSON.parse(read(path.join(folder, 'package.json')));

function locate(name, from) {
  const folder = path.join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  if (from === '.') throw new Error(`${name} is not installed`);
  return locate(name, path.dirname(from));
}

function licenseText(folder, { license, author, repository }) {
  const file = readdirSync(folder)
    .sort()
    .find(name => /^licen[cs]e/i.test(name));
  if (file) return read(path.join(folder, file));
  // Some packages only name their license.
  return [license, author?.name ?? author, repository?.url ?? repository]
    .filter(Boolean)
    .join('\n\n');
}

const found = new Map([
  ['Inter', { license: 'OFL-1.1', text: read('src/assets/fonts/OFL.txt') }],
]);

function collect(names, from) {
  for (const name of names) {
    if (!found.has(name) && !BUILD_TOOLS.test(name)) {
      const folder = locate(name, from);
      const manifest = manifestIn(folder);
      found.set(name, {
        license: manifest.license,
        text: licenseText(folder, manifest),
      });
      collect(Object.keys(manifest.dependencies ?? {}), folder);
    }
  }
}

collect([...Object.keys(manifestIn('.').dependencies), ...WEB_RUNTIME], '.');

// Most licenses differ only in their copyright line, so each paragraph is kept once.
const paragraphs = [];
function numberOf(paragraph) {
  if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
  return paragraphs.indexOf(paragraph);
}

const packages = [...found.keys()]
  .sort((a, b) => a.localeCompare(b, 'en'))
  .map(name => ({
    name,
    license: found.get(name).license,
    text: found
      .get(name)
      .text.trim()
      .split(/\n\s*\n/)
      .map(paragraph => numberOf(paragraph.trim().replace(/\s+/g, ' '))),
  }));
const json = JSON.stringify({ packages, paragraphs });

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT, `${json}\n`);
  console.log(`${OUTPUT}: ${packages.length} packages`);
} else if (read(OUTPUT).trim() !== json) {
  console.error(`${OUTPUT} is out of date. Run npm run licenses.`);
  process.exitCode = 1;
}
