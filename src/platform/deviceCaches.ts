import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

async function deleteCustomerDrafts(customerIds: string[]): Promise<void> {
  for (const key of (await AsyncStorage.getAllKeys()).filter((name) => name.includes('Draft:'))) {
    const keyAndJson = `${key} ${await AsyncStorage.getItem(key)}`;
    // A route plan can start at a customer's address without holding their ID.
    const isAffected = key.startsWith('routeDraft:') || customerIds.some((id) => keyAndJson.includes(id));
    if (isAffected) await AsyncStorage.removeItem(key);
  }
}

/** Deletes the drafts that may name the customers, and every cached photo: the cache has no lookup by customer. */
export async function clearCustomerCaches(customerIds: string[]): Promise<void> {
  await deleteCustomerDrafts(customerIds);
  await Image.clearDiskCache();
}
