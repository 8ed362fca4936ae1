import {ACCOUNT_ID_KEY} from '../../src/redux/storageKeys';
import {STORAGE_KEYS} from '../fakes/storageKeys';

/** Return the localStorage items with which the preview starts signed in. */
export function getSessionStorageItems({token, accountId}) {
  return {[STORAGE_KEYS.token]: token, [ACCOUNT_ID_KEY]: accountId};
}
