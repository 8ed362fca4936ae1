import {STORAGE_KEYS} from '../../dev/fakes/storageKeys';

/** Set the switch of a stand-in service. `name` is a key of STORAGE_KEYS. */
export function setDevSwitch(page, name, value) {
  return page.evaluate(item => localStorage.setItem(...item), [STORAGE_KEYS[name], value]);
}
