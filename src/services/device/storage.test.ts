import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from './storage';

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('getItems returns values in key order, with null for a missing key', async () => {
  await storage.setItems([
    ['first', '1'],
    ['second', '2'],
  ]);

  expect(await storage.getItems(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
});

test('removeItems removes only the given keys', async () => {
  await storage.setItem('queue', '[]');
  await storage.setItem('cache', '{}');

  await storage.removeItems(['cache']);

  expect(await storage.listKeys()).toEqual(['queue']);
});

test('an empty list never reaches AsyncStorage, which rejects it', async () => {
  await storage.setItems([]);
  await storage.removeItems([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});
