// Plists, manifests and resources are well formed, and what they name exists.
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { captures, nativeFiles, read, readPlist, readXml } from './files.mjs';

function* malformed() {
  const readers = [
    [/\.(xml|plist|xcprivacy|xcscheme)$/, readXml],
    [/\.(plist|xcprivacy)$/, readPlist],
    [/\.json$/, path => JSON.parse(read(path))],
  ];
  for (const [pattern, reader] of readers) {
    for (const path of nativeFiles(pattern)) {
      try {
        reader(path);
      } catch (error) {
        yield `${path} is malformed: ${error.message}`;
      }
    }
  }
}

function* missingImages() {
  for (const path of nativeFiles(/Contents\.json$/)) {
    for (const { filename } of JSON.parse(read(path)).images ?? []) {
      if (!existsSync(join(dirname(path), filename)))
        yield `${path} names ${filename}, which does not exist`;
    }
  }
}

/** As "string/app_name" or "drawable/icon_foreground". */
function resourcesIn(path) {
  const [kind] = basename(dirname(path)).split('-');
  if (kind !== 'values') return `${kind}/${basename(path, '.xml')}`;
  return [...readXml(path).documentElement.childNodes]
    .filter(node => node.tagName)
    .map(node => `${node.tagName}/${node.getAttribute('name')}`);
}

function* missingResources(module) {
  const paths = nativeFiles(
    new RegExp(`^android/(${module}|shared)/.*\\.(xml|kt)$`),
  );
  const defined = new Set(
    paths.filter(path => path.includes('/res/')).flatMap(resourcesIn),
  );
  for (const path of paths) {
    const used = captures(read(path), /(?:@|\bR\.)([a-z]+[./]\w+)/)
      .map(name => name.replace('.', '/'))
      // AppCompat brings its own.
      .filter(name => !name.includes('/abc_'));
    for (const name of used) {
      if (!defined.has(name)) yield `${path} uses ${name}, which is undefined`;
    }
  }

  const manifest = `android/${module}/src/main/AndroidManifest.xml`;
  for (const name of captures(read(manifest), /android:name="\.(\w+)"/)) {
    if (!paths.some(path => path.endsWith(`/${name}.kt`)))
      yield `${manifest} names the class ${name}, which does not exist`;
  }
}

export function* findFaults() {
  const broken = [...malformed()];
  yield* broken;
  if (broken.length) return;
  yield* missingImages();
  yield* missingResources('app');
  yield* missingResources('wear');
}
