import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read a stored value above 2 MB, and a UTF-16 unit takes up to 3 bytes.
export const CHUNK_LENGTH = 400000;

const getChunkKey = (key, index) => (index === 0 ? key : `${key}:${index}`);
const getCountKey = key => `${key}:count`;

function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + CHUNK_LENGTH;
    const splitsSurrogatePair = text.codePointAt(end - 1) > 0xffff;
    chunks.push(text.slice(start, splitsSurrogatePair ? end + 1 : end));
  }
  return chunks;
}

/** The AsyncStorage interface for values of any size. */
export const chunkedStorage = {
  async getItem(key) {
    const chunkCount = Number(await AsyncStorage.getItem(getCountKey(key)));
    const chunks = await Promise.all(
      Array.from({length: chunkCount}, (_, index) => AsyncStorage.getItem(getChunkKey(key, index))),
    );
    return chunkCount > 0 ? chunks.join('') : null;
  },

  // One setMany call is one transaction, so an interrupted write leaves the previous value.
  setItem(key, value) {
    const entries = splitIntoChunks(value).map((chunk, index) => [getChunkKey(key, index), chunk]);
    return AsyncStorage.setMany({
      ...Object.fromEntries(entries),
      [getCountKey(key)]: String(entries.length),
    });
  },

  async removeItem(key) {
    const storedKeys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany([
      key,
      ...storedKeys.filter(other => other.startsWith(`${key}:`)),
    ]);
  },
};
