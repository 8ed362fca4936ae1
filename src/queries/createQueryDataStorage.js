import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listStorageKeys(keyPrefix) {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
}

/**
 * Store each query's data under `keyPrefix` and the query's hash, and write only what changed.
 * React Query keeps the identity of unchanged data, so a change is detected without serializing.
 */
export function createQueryDataStorage(keyPrefix) {
  const getKey = query => `${keyPrefix}${query.queryHash}`;
  let storedDataByKey = new Map();

  // Android cannot read a value above 2 MB. Such a query is fetched again; the others stay.
  const readData = key =>
    AsyncStorage.getItem(key)
      .then(JSON.parse)
      .catch(() => undefined);

  return {
    /** Store the data of the dehydrated `queries`, and return them without it. */
    async detachData(queries) {
      const dataByKey = new Map(queries.map(query => [getKey(query), query.state.data]));
      const changedEntries = [...dataByKey]
        .filter(([key, data]) => storedDataByKey.get(key) !== data)
        .map(([key, data]) => [key, JSON.stringify(data)]);
      const removedKeys = [...storedDataByKey.keys()].filter(key => !dataByKey.has(key));

      await AsyncStorage.removeMany(removedKeys);
      await AsyncStorage.setMany(Object.fromEntries(changedEntries));
      storedDataByKey = dataByKey;
      return queries.map(query => ({...query, state: {...query.state, data: undefined}}));
    },

    /** Return `queries` with their stored data, omitting those that have none. */
    async attachData(queries) {
      const keys = await listStorageKeys(keyPrefix);
      storedDataByKey = new Map(
        await Promise.all(keys.map(async key => [key, await readData(key)])),
      );
      return queries
        .map(query => ({
          ...query,
          state: {...query.state, data: storedDataByKey.get(getKey(query))},
        }))
        .filter(query => query.state.data !== undefined);
    },
  };
}
