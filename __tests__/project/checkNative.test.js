import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Each fault is planted in a copy of the project, to show that its check can fail.

const ROOT = join(__dirname, '../..');
const COPIED = ['android', 'ios', 'src', 'app.json', 'package.json'];
const PHONE = 'android/app/src/main/java/com/discbag/app';
const WEAR = 'android/wear/src/main/java/com/discbag/wear';
const PROJECT = 'ios/DiscBag.xcodeproj/project.pbxproj';

let copy;

beforeAll(() => {
  copy = fs.mkdtempSync(join(tmpdir(), 'check-native-'));
  const filter = path =>
    !/\/(Pods|build|\.gradle|\.cxx)$/.test(path.slice(ROOT.length));
  COPIED.forEach(name =>
    fs.cpSync(join(ROOT, name), join(copy, name), { recursive: true, filter }),
  );
  fs.symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
});

afterAll(() => fs.rmSync(copy, { recursive: true }));

const check = (...names) =>
  spawnSync(
    process.execPath,
    [
      '--import',
      join(ROOT, 'scripts/with-src.mjs'),
      join(ROOT, 'scripts/check-native.mjs'),
      ...names,
    ],
    { cwd: copy, encoding: 'utf8' },
  );

test('the projects pass as they are', () => {
  const { status, stdout } = check();
  expect(stdout).not.toContain('FAIL');
  expect(status).toBe(0);
});

// prettier-ignore
const FAULTS = [
  ['syntax', 'BagView.swift:', 'ios/DiscBagWatch/BagView.swift', 'List {', 'List'],
  ['syntax', 'Snapshot.kt:', `${WEAR}/Snapshot.kt`, 'JSONObject(text)', 'JSONObject(text'],
  ['markup', 'Info.plist is malformed', 'ios/DiscBag/Info.plist', '</array>', ''],
  ['markup', 'AndroidManifest.xml is malformed', 'android/wear/src/main/AndroidManifest.xml', '</activity>', ''],
  ['markup', 'uses string/update,', `${WEAR}/WatchApp.kt`, 'R.string.updated', 'R.string.update'],
  ['markup', 'names gone.png', 'ios/DiscBag/Images.xcassets/AppIcon.appiconset/Contents.json', 'icon.png', 'gone.png'],
  ['xcode', 'does not parse', PROJECT, 'objects = {', 'objects = '],
  ['xcode', 'names ios/DiscBagWatch/Gone.swift', PROJECT, 'path = BagView.swift', 'path = Gone.swift'],
  ['xcode', 'does not build ios/DiscBag/WatchBridge.m', PROJECT, /.*WatchBridge\.m in Sources \*\/,\n/, ''],
  ['xcode', 'must embed the watch app', PROJECT, /.*\/\* Embed Watch Content \*\/,\n/, ''],
  ['xcode', 'ids do not follow', PROJECT, 'com.discbag.app.watchkitapp', 'com.other.watchkitapp'],
  ['xcode', 'lacks Ionicons.ttf', 'ios/DiscBag/Info.plist', 'Ionicons.ttf', 'Icons.ttf'],
  ['links', 'misses react-native-svg on android', 'react-native.config.js', /^/, "module.exports = { dependencies: { 'react-native-svg': { platforms: { android: null } } } };"],
  ['privacy', 'does not remove INTERNET', 'android/app/src/release/AndroidManifest.xml', 'tools:node="remove"', ''],
  ['contract', 'module name:', `${PHONE}/WatchBridge.kt`, '"WatchBridge"', '"Watch"'],
  ['contract', 'methods:', 'src/services/watch.js', '?.send(', '?.post('],
  ['contract', 'selector:', 'ios/DiscBag/WatchBridge.swift', 'send:resolve:', 'send:resolver:'],
  ['contract', 'outcomes:', `${PHONE}/WatchBridge.kt`, '"unreachable"', '"queued"'],
  ['contract', 'data path:', `${WEAR}/SnapshotStore.kt`, '"/snapshot"', '"/bag"'],
  ['contract', 'snapshot keys:', 'ios/DiscBagWatch/Snapshot.swift', 'let omitted', 'let leftOut'],
  ['contract', 'disc keys:', `${WEAR}/Snapshot.kt`, '"note"', '"notes"'],
];

test.each(FAULTS)('%s reports "%s"', (name, report, file, from, to) => {
  const path = join(copy, file);
  const original = fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : '';
  fs.writeFileSync(path, original.replace(from, to));
  const { status, stdout } = check(name);
  if (original) fs.writeFileSync(path, original);
  else fs.rmSync(path);

  expect(stdout).toContain(report);
  expect(status).toBe(1);
});
