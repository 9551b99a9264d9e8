import { spawnSync } from 'node:child_process';
import manifest from '../../package.json';
import licenses from '../../src/assets/licenses.json';

test('the licenses shown are those of the installed packages', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['scripts/licenses.mjs', '--check'],
    { encoding: 'utf8' },
  );
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(licenses.packages.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Inter', ...Object.keys(manifest.dependencies)]),
  );
});
