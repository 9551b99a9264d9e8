// The settings that make "no tracking" the system's promise and not only ours.
import { readPlist, readXml } from './files.mjs';

const manifest = folder => `android/${folder}/AndroidManifest.xml`;
const elements = (path, tag) => [...readXml(path).getElementsByTagName(tag)];

const REMOVED = [
  ['app/src/release', 'INTERNET'],
  ['wear/src/main', 'INTERNET'],
  ['app/src/main', 'WRITE_EXTERNAL_STORAGE'],
];

export function* findFaults() {
  for (const [folder, name] of REMOVED) {
    const isRemoved = elements(manifest(folder), 'uses-permission').some(
      node =>
        node.getAttribute('android:name') === `android.permission.${name}` &&
        node.getAttribute('tools:node') === 'remove',
    );
    if (!isRemoved) yield `${manifest(folder)} does not remove ${name}`;
  }
  for (const path of ['app/src/main', 'wear/src/main'].map(manifest)) {
    const [application] = elements(path, 'application');
    if (application.getAttribute('android:allowBackup') !== 'false')
      yield `${path} allows cloud backup`;
  }

  const declared = readPlist('ios/DiscBag/PrivacyInfo.xcprivacy');
  if (declared.NSPrivacyTracking || declared.NSPrivacyCollectedDataTypes.length)
    yield 'PrivacyInfo.xcprivacy declares tracking or collected data';
}
