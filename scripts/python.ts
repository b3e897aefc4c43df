// Runs the server's Python in server/ with this script's arguments.
import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {
  exitUnlessServerIsInstalled,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './serverEnvironment';

exitUnlessServerIsInstalled();
const {status} = spawnSync(
  path.join(SERVER_DIRECTORY, PYTHON_PATH),
  process.argv.slice(2),
  {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
