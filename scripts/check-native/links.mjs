// Autolinking finds both projects, and every dependency that has native code.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { read } from './files.mjs';

const CLI = 'node_modules/@react-native-community/cli/build/bin.js';

const hasNativeCode = name =>
  name !== 'react-native' &&
  readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec'));

export function* findFaults() {
  const { project, dependencies } = JSON.parse(
    execFileSync(process.execPath, [CLI, 'config']),
  );
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies);
  for (const platform of ['ios', 'android']) {
    if (!project[platform]) yield `Autolinking finds no ${platform} project`;
    for (const name of libraries.filter(hasNativeCode)) {
      if (!dependencies[name]?.platforms[platform])
        yield `Autolinking misses ${name} on ${platform}`;
    }
  }
}
