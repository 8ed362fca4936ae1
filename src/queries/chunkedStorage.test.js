import AsyncStorage from '@react-native-async-storage/async-storage';
import {CHUNK_LENGTH, chunkedStorage} from './chunkedStorage';

const LONG_VALUE = `${'a'.repeat(CHUNK_LENGTH - 1)}🎓${'b'.repeat(CHUNK_LENGTH * 2)}`;

beforeEach(() => chunkedStorage.setItem('cache', LONG_VALUE));

test('returns a value longer than one chunk', async () => {
  expect(await chunkedStorage.getItem('cache')).toBe(LONG_VALUE);
});

test('keeps a surrogate pair in one chunk', async () => {
  expect((await AsyncStorage.getItem('cache')).slice(-2)).toBe('🎓');
});

test('a shorter value replaces a longer one', async () => {
  await chunkedStorage.setItem('cache', 'short');

  expect(await chunkedStorage.getItem('cache')).toBe('short');
});

test('removes every chunk', async () => {
  await chunkedStorage.removeItem('cache');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
