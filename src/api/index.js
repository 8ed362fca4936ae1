import {createAccountCalls} from './account';
import {createApplicationCalls} from './applications';
import {createAuthCalls} from './auth';
import {createHttpClient} from './createHttpClient';
import {createCreditCalls} from './credits';
import {createDocumentCalls} from './documents';
import {createDraftCalls} from './drafts';
import {openDraftSocket} from './draftSocket';
import {createFactCalls} from './facts';
import {createPostingCalls} from './postings';
import {createSearchCalls} from './searches';

export {ApiError, isTransientError} from './ApiError';

/**
 * Create the client of the Proofline API. Each call is named after its operationId in
 * server/openapi.json and takes one object with its path parameters and body fields.
 * `adapter` replaces axios's transport.
 */
export function createApi({baseUrl, adapter}) {
  let token = null;
  let unauthorizedHandler = null;
  const getToken = () => token;
  const http = createHttpClient({
    baseUrl,
    adapter,
    getToken,
    onUnauthorized: () => unauthorizedHandler?.(),
  });

  return {
    baseUrl,
    getToken,
    setToken(value) {
      token = value;
    },
    setUnauthorizedHandler(handler) {
      unauthorizedHandler = handler;
    },
    subscribeToDraft: options => openDraftSocket({baseUrl, token, ...options}),
    ...createAccountCalls(http),
    ...createApplicationCalls(http),
    ...createAuthCalls(http),
    ...createCreditCalls(http),
    ...createDocumentCalls(http),
    ...createDraftCalls(http),
    ...createFactCalls(http),
    ...createPostingCalls(http),
    ...createSearchCalls(http),
  };
}
