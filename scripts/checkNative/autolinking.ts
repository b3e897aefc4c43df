import {existsSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {ROOT_DIRECTORY} from '../serverEnvironment';
import {
  MODULES_DIRECTORY,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  runCommand,
  runReactNativeCli,
  type Platform,
} from './commands';

const ANDROID_ONLY_PACKAGES = ['react-native-bluetooth-classic'];

interface CliConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

function hasNativeCode(packageName: string): boolean {
  return ['android', 'apple', 'ios'].some(directory =>
    existsSync(path.join(MODULES_DIRECTORY, packageName, directory)),
  );
}

export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  for (const packageName of Object.keys(dependencies).filter(hasNativeCode)) {
    for (const platform of PLATFORMS) {
      const isLinked = Boolean(
        config.dependencies[packageName]?.platforms[platform],
      );
      const isExpected =
        platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(packageName);
      if (isLinked !== isExpected) {
        throw new Error(
          `${packageName} has isLinked=${isLinked} on platform=${platform}; expected ${isExpected}`,
        );
      }
    }
  }
}

export function checkCodegen(): void {
  runCommand(process.execPath, [
    path.join(
      MODULES_DIRECTORY,
      'react-native/scripts/generate-codegen-artifacts.js',
    ),
    `--path=${ROOT_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
    // Otherwise React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);
}
