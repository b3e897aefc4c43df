import path from 'node:path';
import {checkReleaseSources} from '../../../scripts/checkNative/bundles';
import {ROOT_DIRECTORY} from '../../../scripts/serverEnvironment';

function checkSources(...relativePaths) {
  checkReleaseSources(
    relativePaths.map(relativePath => path.join(ROOT_DIRECTORY, relativePath)),
  );
}

test.each([
  'dev/panel/DevPanel.tsx',
  'test/FakePrinter.ts',
  'node_modules/react-native-web/dist/index.js',
])('refuses a release bundle with %s', sourcePath => {
  expect(() => checkSources('index.js', sourcePath)).toThrow(sourcePath);
});

test("accepts a library's own dev directory", () => {
  expect(() =>
    checkSources('index.js', 'node_modules/library/dev/index.js'),
  ).not.toThrow();
});

test('refuses a source map without the entry point', () => {
  expect(() => checkSources('App.tsx')).toThrow('does not list index.js');
});
