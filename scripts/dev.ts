// Starts the dev server, Metro and the browser preview. When one exits, all stop.
import concurrently from 'concurrently';
import {
  exitUnlessServerIsInstalled,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './serverEnvironment';

exitUnlessServerIsInstalled();
const {result} = concurrently(
  [
    {
      name: 'server',
      command: `${PYTHON_PATH} -u -m dev`,
      cwd: SERVER_DIRECTORY,
    },
    {
      name: 'metro',
      command: 'react-native start --host 127.0.0.1 --no-interactive',
    },
    {name: 'preview', command: 'vite dev/preview'},
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
);
result.catch(() => {
  process.exitCode = 1;
});
