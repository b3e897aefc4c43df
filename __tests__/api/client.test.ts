import {AxiosError} from 'axios';
import {Buffer} from 'buffer';
import {createApi} from '../../src/api/client';
import {ConnectionError} from '../../src/api/errors';
import {buildBuyerOperation} from '../../test/factories';
import {Account} from '../../test/server/Account';
import {API_BASE_URL, FakeNetwork} from '../../test/server/FakeNetwork';
import {
  dropRequest,
  respondWithError,
  respondWithPortalPage,
} from '../../test/server/interceptors';

async function setUpClient() {
  const {server, user, business} = await Account.createOwner();
  const {accessToken} = server.sessions.startSession(user.contact);
  const network = new FakeNetwork(server);
  const api = createApi({
    baseUrl: API_BASE_URL,
    httpAdapter: network.adapter.httpAdapter,
    businessId: business.id,
    tokens: {
      getAccessToken: () => accessToken,
      refreshAccessToken: async () => undefined,
    },
  });
  return {
    api,
    network,
    createBuyer: () => api.createBuyer({body: buildBuyerOperation().request}),
  };
}

function rejectWithBody(status, data) {
  return config =>
    Promise.reject(
      new AxiosError('Request failed', undefined, config, null, {
        status,
        data,
        config,
        headers: {},
      }),
    );
}

test('a refusal rejects with its status, code and details', async () => {
  const {createBuyer} = await setUpClient();
  const {data: buyer} = await createBuyer();

  await expect(createBuyer()).rejects.toMatchObject({
    name: 'ApiError',
    status: 409,
    code: 'duplicate_buyer_name',
    details: {existingBuyerId: buyer.id},
  });
});

test.each([
  ['a network error', dropRequest],
  ['a captive portal page', respondWithPortalPage],
  ["a proxy's error page", rejectWithBody(403, '<html>Forbidden</html>')],
  ["a proxy's JSON error", rejectWithBody(400, '{"error":"blocked"}')],
  [
    'JSON without x-request-id',
    async (_config, forwardRequest) => ({
      ...(await forwardRequest()),
      headers: {},
    }),
  ],
  [
    'truncated JSON',
    async (_config, forwardRequest) => ({
      ...(await forwardRequest()),
      data: '{"id":',
    }),
  ],
])('%s is a ConnectionError', async (_description, interceptor) => {
  const {network, createBuyer} = await setUpClient();

  network.interceptRequests('POST /buyers', interceptor);

  await expect(createBuyer()).rejects.toBeInstanceOf(ConnectionError);
});

test('a refused download rejects with the code in its binary body', async () => {
  const {api, network} = await setUpClient();
  const body = JSON.stringify({
    code: 'export_too_large',
    message: '',
    details: {},
  });
  network.interceptRequests(
    'GET',
    rejectWithBody(422, Uint8Array.from(Buffer.from(body)).buffer),
  );

  const download = api.exportReport({
    path: {tab: 'sales'},
    responseType: 'arraybuffer',
  });

  await expect(download).rejects.toMatchObject({code: 'export_too_large'});
});

test('a failed read is retried', async () => {
  const {api, network} = await setUpClient();
  network.interceptNextRequest('GET /snapshot', dropRequest);

  await api.getSnapshot();

  expect(network.countRequests('GET /snapshot')).toBe(2);
});

test('a failed write is not retried', async () => {
  const {network, createBuyer} = await setUpClient();
  network.interceptNextRequest('POST /buyers', dropRequest);

  await expect(createBuyer()).rejects.toThrow();

  expect(network.countRequests('POST /buyers')).toBe(1);
});

test('a request whose refreshed token is also refused is not sent a third time', async () => {
  const {network, createBuyer} = await setUpClient();
  network.interceptRequests('POST /buyers', respondWithError('invalid_token'));

  await expect(createBuyer()).rejects.toMatchObject({code: 'invalid_token'});

  expect(network.countRequests('POST /buyers')).toBe(2);
});
