// Starts the dev server, Metro and the browser preview. When one exits, all stop.
import concurrently from 'concurrently';
import {
  exitUnlessServerIsInstalled,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './serverEnvironment';

const PREVIEW_PORT = 5173;

// An iPhone or iPad cannot forward ports over USB, so it connects over the LAN.
const host = process.argv.includes('--lan') ? '0.0.0.0' : '127.0.0.1';

exitUnlessServerIsInstalled();
const {commands, result} = concurrently(
  [
    {
      name: 'server',
      command: `${PYTHON_PATH} -u -m dev --host ${host}`,
      cwd: SERVER_DIRECTORY,
    },
    {
      name: 'metro',
      command: `react-native start --host ${host} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite dev/preview --port ${PREVIEW_PORT} --strictPort`,
    },
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
);
commands[0]?.stdout.subscribe(output => {
  if (output.includes('Test logins')) {
    console.log(`\nOpen the preview at http://127.0.0.1:${PREVIEW_PORT}\n`);
  }
});
result.catch(() => {
  process.exitCode = 1;
});
