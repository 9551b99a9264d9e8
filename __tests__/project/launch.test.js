import { runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';

// Jest and Vite load every import up front. Metro waits for its first use.
test('the strings are loaded before the first render, even with lazy imports', () => {
  const { code } = transformFileSync('App.js', {
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { lazyImportExportTransform: () => true },
      ],
    ],
  });
  const load = jest.fn(() => new Proxy({}, { get: () => jest.fn() }));
  runInNewContext(code, { exports: {}, require: load });

  expect(load).toHaveBeenCalledWith('./src/i18n');
  expect(load).not.toHaveBeenCalledWith('./src/navigation/Navigation');
});
