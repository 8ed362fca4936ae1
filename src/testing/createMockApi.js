import {createApi} from '../api';
import {buildAccount} from './buildAccount';

const BASE_URL = 'https://api.example';

/** Return the api module with every call mocked. A call without an implementation rejects. */
export function createMockApi(implementations) {
  const {baseUrl, getToken, setToken, setUnauthorizedHandler, ...calls} = createApi({
    baseUrl: BASE_URL,
  });
  const knownImplementations = {
    getAccount: async () => buildAccount(),
    getCredits: async () => ({balance: 2, history: []}),
    ...implementations,
  };
  const mockCall = name => {
    const implementation =
      knownImplementations[name] ?? (() => Promise.reject(new Error(`api.${name} is not mocked`)));
    return jest.isMockFunction(implementation) ? implementation : jest.fn(implementation);
  };

  return {
    baseUrl,
    getToken,
    setToken,
    setUnauthorizedHandler,
    ...Object.fromEntries(Object.keys(calls).map(name => [name, mockCall(name)])),
  };
}
