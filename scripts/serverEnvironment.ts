import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Relative to `SERVER_DIRECTORY`. */
export const PYTHON_PATH = '.venv/bin/python';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

export function exitUnlessServerIsInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) {
    console.error(
      `The server's packages are missing from server/.venv. Run:\n  ${INSTALL_COMMAND}`,
    );
    process.exit(1);
  }
}
