import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../serverEnvironment';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native');

/** Returns the command's standard output, or throws an error that holds all of its output. */
export function runCommand(
  executable: string,
  commandArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): string {
  const {error, status, stdout, stderr} = spawnSync(
    executable,
    commandArguments,
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...environment},
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${executable} ${commandArguments.join(' ')} exited with status=${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

export function runReactNativeCli(
  commandArguments: string[],
  environment?: NodeJS.ProcessEnv,
): string {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return runCommand(
    process.execPath,
    [cliPath, ...commandArguments],
    environment,
  );
}
