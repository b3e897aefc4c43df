import axios, {getAdapter} from 'axios';
import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {PYTHON_PATH, SERVER_DIRECTORY} from '../../scripts/serverEnvironment';
import {createApi} from '../../src/api/client';

const PORT = process.env.SIMULATION_API_PORT ?? '8140';
const ACCESS_TOKEN_TTL_SECONDS = '5';

export const API_URL = `http://127.0.0.1:${PORT}`;
export const sendHttpRequest = getAdapter('http');

/** Starts the dev server on a new database. It is stopped when this process exits. */
export async function startDevServer(): Promise<void> {
  const server = spawn(
    path.join(SERVER_DIRECTORY, PYTHON_PATH),
    `-m dev --port ${PORT} --database-name stallbook_simulation_${PORT} --reset --no-demo-data`.split(
      ' ',
    ),
    {cwd: SERVER_DIRECTORY, env: {...process.env, ACCESS_TOKEN_TTL_SECONDS}},
  );
  let latestLog = '';
  server.stderr.on('data', chunk => (latestLog = String(chunk)));
  server.on('exit', status => {
    console.error(`The dev server exited with status=${status}\n${latestLog}`);
    process.exit(1);
  });
  process.on('exit', () => server.kill());
  process.on('SIGTERM', () => process.exit(1));

  // The first output follows the port check, so whatever answers next is this server.
  await once(server.stdout.resume(), 'data');
  while (!(await axios.get(`${API_URL}/health`).catch(() => null))) {
    await sleep(100);
  }
}

export async function fetchLatestCode(contact: string): Promise<string> {
  const {data} = await axios.get(`${API_URL}/dev/latest-code`, {
    params: {contact},
  });
  return data.code;
}

/** Signs in a new user, whose API client for `businessId` meets no faults. */
export async function createUser(businessId: string) {
  const contact = `${randomUUID().slice(0, 13)}@example.com`;
  const options = {baseUrl: API_URL, httpAdapter: sendHttpRequest, businessId};
  const anonymousApi = createApi(options);
  await anonymousApi.requestCode({body: {contact}});
  let {data: session} = await anonymousApi.verifyCode({
    body: {contact, code: await fetchLatestCode(contact)},
  });
  const tokens = {
    getAccessToken: () => session.accessToken,
    async refreshAccessToken() {
      const body = {refreshToken: session.refreshToken};
      session = (await anonymousApi.refreshSession({body})).data;
    },
  };
  return {contact, api: createApi({...options, tokens})};
}
