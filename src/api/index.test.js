import {AxiosError} from 'axios';
import openApiDocument from '../../server/openapi.json';
import {createApi} from '.';

const createApiWithAdapter = adapter => createApi({baseUrl: 'https://api.example', adapter});

const createFailingAdapter = (status, data) => async config => {
  throw new AxiosError('Request failed', 'ERR_BAD_REQUEST', config, null, {status, data});
};

test('sends the bearer token', async () => {
  const api = createApiWithAdapter(async config => ({data: config.headers.get('Authorization')}));
  api.setToken('token-1');

  expect(await api.getAccount()).toBe('Bearer token-1');
});

test("rejects with the server's error code", async () => {
  const api = createApiWithAdapter(createFailingAdapter(402, {code: 'insufficient_credits'}));

  await expect(api.createDraft({})).rejects.toMatchObject({
    code: 'insufficient_credits',
    status: 402,
  });
});

test('rejects with network_error when no response arrives', async () => {
  const api = createApiWithAdapter(async config => {
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  });

  await expect(api.getAccount()).rejects.toMatchObject({code: 'network_error', status: null});
});

test.each([
  ['the current token', 'token-1', 1],
  ['an earlier token', 'token-2', 0],
])('handles a 401 for %s', async (_description, tokenAtResponse, expectedCallCount) => {
  const onUnauthorized = jest.fn();
  const api = createApiWithAdapter(config => {
    api.setToken(tokenAtResponse);
    return createFailingAdapter(401, {code: 'unauthorized'})(config);
  });
  api.setToken('token-1');
  api.setUnauthorizedHandler(onUnauthorized);

  await expect(api.getAccount()).rejects.toMatchObject({status: 401});

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

test('names every HTTP call after an operationId of the server', () => {
  const {baseUrl, getToken, setToken, setUnauthorizedHandler, subscribeToDraft, ...calls} =
    createApiWithAdapter();
  const operationIds = Object.values(openApiDocument.paths)
    .flatMap(Object.values)
    .map(operation => operation.operationId);

  expect(Object.keys(calls).filter(name => !operationIds.includes(name))).toEqual([]);
});
