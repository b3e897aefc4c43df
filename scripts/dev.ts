// Starts the dev server, Metro and the browser preview. When one exits, all stop.
import concurrently from 'concurrently';
import {
  exitUnlessServerIsInstalled,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './serverEnvironment';

// An iPhone or iPad cannot forward ports over USB, so it connects over the LAN.
const host = process.argv.includes('--lan') ? '0.0.0.0' : '127.0.0.1';

exitUnlessServerIsInstalled();
const {result} = concurrently(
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
    {name: 'preview', command: 'vite dev/preview'},
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
);
result.catch(() => {
  process.exitCode = 1;
});
