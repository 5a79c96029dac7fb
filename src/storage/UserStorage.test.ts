import AsyncStorage from '@react-native-async-storage/async-storage';

import { ENTRY_NAMES, UserStorage } from './UserStorage';

afterEach(() => jest.restoreAllMocks());

test('a burst of writes stores the last value', async () => {
  const storage = new UserStorage('user-1');

  storage.write('drafts', () => 'first');
  await storage.write('drafts', () => 'last');

  expect(await storage.read('drafts')).toBe('last');
});

test("another user's entry is not read", async () => {
  await new UserStorage('user-1').write('drafts', () => 'private');

  expect(await new UserStorage('user-2').read('drafts')).toBeUndefined();
});

test('writes before and after closing leave nothing', async () => {
  const storage = new UserStorage('user-1');

  await Promise.all([
    storage.write('drafts', () => 'before'),
    storage.close(ENTRY_NAMES),
    storage.write('questions', () => 'after'),
  ]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a corrupt entry reads as missing', async () => {
  await AsyncStorage.setItem('user/user-1/questions', '[{"id":');

  expect(await new UserStorage('user-1').read('questions')).toBeUndefined();
});

test('a failed write does not block the next', async () => {
  const storage = new UserStorage('user-1');
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));
  await storage.write('drafts', () => 'lost');

  await storage.write('drafts', () => 'kept');

  expect(await storage.read('drafts')).toBe('kept');
});
