// The Xcode project parses, its files exist and are built, and it embeds the watch app.
import { existsSync } from 'node:fs';
import { basename, posix } from 'node:path';
import xcode from 'xcode';
import { captures, filesUnder, read, readPlist } from './files.mjs';

const PROJECT = 'ios/DiscBag.xcodeproj/project.pbxproj';
// CocoaPods copies this font out of its library.
const POD_FONTS = ['Ionicons.ttf'];

const unquote = value => String(value).replace(/^"|"$/g, '');

function parseProject() {
  try {
    return xcode.project(PROJECT).parseSync().hash.project;
  } catch (error) {
    throw new Error(`${PROJECT} does not parse: ${error.message}`);
  }
}

function openProject() {
  const { objects: sections, rootObject } = parseProject();
  const objects = Object.assign({}, ...Object.values(sections));
  const all = list => list.map(({ value }) => objects[value]);

  const paths = new Map();
  const locate = (item, folder) => {
    const path = posix.join(folder, unquote(item.path ?? ''));
    if (item.children) all(item.children).forEach(child => locate(child, path));
    else if (unquote(item.sourceTree) === '<group>') paths.set(item, path);
  };
  const root = objects[rootObject];
  const filesOf = phase => all(phase.files).map(file => objects[file.fileRef]);

  function target(name) {
    const found = all(root.targets).find(each => each.name === name);
    if (!found) throw new Error(`The project has no target ${name}`);
    const phases = all(found.buildPhases);
    const list = objects[found.buildConfigurationList];
    return {
      name,
      phases,
      product: objects[found.productReference],
      needs: all(found.dependencies).map(each => objects[each.target].name),
      settings: all(list.buildConfigurations).map(each => each.buildSettings),
      files: phases.flatMap(filesOf).map(file => paths.get(file) ?? ''),
    };
  }

  const dangling = captures(read(PROJECT), /\b([0-9A-F]{24})\b/).find(
    id => !objects[id],
  );
  if (dangling) throw new Error(`${PROJECT} never defines ${dangling}`);
  locate(objects[root.mainGroup], 'ios');
  return { paths: [...paths.values()], target, filesOf };
}

function* unbuiltFiles({ name, files, settings }) {
  for (const path of filesUnder(`ios/${name}`)) {
    const [unit] = path.match(/^.*\.(swift$|m$|xcprivacy$|xcassets)/) ?? [];
    if (unit && !files.includes(unit)) yield `${name} does not build ${unit}`;
  }
  for (const { INFOPLIST_FILE: path } of settings) {
    if (!existsSync(`ios/${path}`)) yield `ios/${path} does not exist`;
  }
}

function* embeddingFaults(phone, watch, filesOf) {
  const embedAt = phone.phases.findIndex(
    phase =>
      phase.isa === 'PBXCopyFilesBuildPhase' &&
      filesOf(phase).includes(watch.product),
  );
  // After the scripts, Xcode finds a dependency cycle.
  const bundleAt = phone.phases.findIndex(({ name }) => /Bundle/.test(name));
  if (embedAt < 0 || embedAt > bundleAt)
    yield 'The phone app must embed the watch app, before it bundles JavaScript';
  if (!phone.needs.includes(watch.name))
    yield 'The phone app does not depend on the watch app';

  const info = readPlist('ios/DiscBagWatch/Info.plist');
  if (!info.WKApplication) yield 'The watch app lacks WKApplication';
  for (const [at, settings] of watch.settings.entries()) {
    const id = unquote(phone.settings[at].PRODUCT_BUNDLE_IDENTIFIER);
    if (settings.SDKROOT !== 'watchos')
      yield 'The watch app is not for watchOS';
    if (
      unquote(settings.PRODUCT_BUNDLE_IDENTIFIER) !== `${id}.watchkitapp` ||
      info.WKCompanionAppBundleIdentifier !== id
    )
      yield `The watch app's ids do not follow from ${id}`;
  }
}

function* fontFaults(phone) {
  const registered = readPlist('ios/DiscBag/Info.plist').UIAppFonts;
  const own = filesUnder('src/assets/fonts').filter(path =>
    path.endsWith('.ttf'),
  );
  for (const path of own) {
    if (!phone.files.includes(path)) yield `DiscBag does not bundle ${path}`;
  }
  for (const name of [...own.map(path => basename(path)), ...POD_FONTS]) {
    if (!registered.includes(name)) yield `UIAppFonts lacks ${name}`;
  }
}

export function* findFaults() {
  const { paths, target, filesOf } = openProject();
  for (const path of paths) {
    if (!path.startsWith('ios/Pods/') && !existsSync(path))
      yield `The project names ${path}, which does not exist`;
  }
  const [phone, watch] = ['DiscBag', 'DiscBagWatch'].map(target);
  yield* unbuiltFiles(phone);
  yield* unbuiltFiles(watch);
  yield* embeddingFaults(phone, watch, filesOf);
  yield* fontFaults(phone);
}
