import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearRecordCaches } from '../../src/platform/deviceCaches';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

test("an erasure deletes the customer's drafts and every route plan, and keeps other drafts", async () => {
  await AsyncStorage.multiSet([
    ['orderDraft:user:new', '{"customerId":"erased-id"}'],
    ['customerDraft:user:erased-id', '{"name":"Ayşe Yılmaz"}'],
    ['routeDraft:user:today', '{"start":"Moda Cd. 14/3"}'],
    ['orderDraft:user:other', '{"customerId":"other-id"}'],
  ]);

  await clearRecordCaches(['erased-id']);

  expect(await AsyncStorage.getAllKeys()).toEqual(['orderDraft:user:other']);
});
