import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../serverEnvironment';
import {
  MODULES_DIRECTORY,
  OUTPUT_DIRECTORY,
  runCommand,
  runReactNativeCli,
  type Platform,
} from './commands';

/** These bundles are never run, so the check needs no .env. */
const API_BASE_URL = 'https://stallbook.invalid';

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|__tests__|e2e)\/|(^|\/)node_modules\/react-native-web\//;

/** The hosts for which the hermes-compiler package has a binary. */
const HERMESC_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

export function checkReleaseBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `release.${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  buildBundle(platform, [
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkReleaseSources(JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources);
  if (!readFileSync(bundlePath, 'utf8').includes(API_BASE_URL)) {
    throw new Error(
      `${bundlePath} does not contain API_BASE_URL=${API_BASE_URL}`,
    );
  }
  compileBytecode(bundlePath);
}

export function checkDebugBundle(platform: Platform): void {
  buildBundle(platform, [
    '--entry-file=dev/index.js',
    '--dev=true',
    `--bundle-output=${path.join(OUTPUT_DIRECTORY, `debug.${platform}.bundle`)}`,
  ]);
}

/** `sourcePaths` are the absolute paths that a bundle's source map lists. */
export function checkReleaseSources(sourcePaths: string[]): void {
  const relativePaths = sourcePaths.map(sourcePath =>
    path.relative(ROOT_DIRECTORY, sourcePath),
  );
  if (!relativePaths.includes('index.js')) {
    throw new Error(
      `The source map does not list index.js under ${ROOT_DIRECTORY}`,
    );
  }
  const developmentPaths = relativePaths.filter(relativePath =>
    DEVELOPMENT_PATH_PATTERN.test(relativePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains development code:\n${developmentPaths.join('\n')}`,
    );
  }
}

function buildBundle(platform: Platform, bundleArguments: string[]): void {
  runReactNativeCli(
    ['bundle', `--platform=${platform}`, '--max-workers=2', ...bundleArguments],
    {API_BASE_URL},
  );
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const directory = HERMESC_DIRECTORIES[host];
  if (!directory) {
    console.warn(`  Skipped hermesc, which has no binary for host=${host}`);
    return;
  }
  runCommand(
    path.join(
      MODULES_DIRECTORY,
      'hermes-compiler/hermesc',
      directory,
      'hermesc',
    ),
    ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath],
  );
}
