import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

async function deleteOrderDrafts(customerIds: string[]): Promise<void> {
  for (const key of (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith('orderDraft:'))) {
    const json = await AsyncStorage.getItem(key);
    if (customerIds.some((id) => json?.includes(id))) await AsyncStorage.removeItem(key);
  }
}

/** Deletes the customers' order drafts, and every cached photo: the cache has no lookup by customer. */
export async function clearCustomerCaches(customerIds: string[]): Promise<void> {
  await deleteOrderDrafts(customerIds);
  await Image.clearDiskCache();
}
