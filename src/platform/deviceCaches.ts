import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

async function deleteDrafts(recordIds: string[]): Promise<void> {
  for (const key of (await AsyncStorage.getAllKeys()).filter((name) => name.includes('Draft:'))) {
    const keyAndJson = `${key} ${await AsyncStorage.getItem(key)}`;
    // A route plan can start at a customer's address without holding their ID.
    const isAffected = key.startsWith('routeDraft:') || recordIds.some((id) => keyAndJson.includes(id));
    if (isAffected) await AsyncStorage.removeItem(key);
  }
}

/** Deletes the drafts that may refer to the customers or users, and every cached photo: the cache has no lookup by record. */
export async function clearRecordCaches(recordIds: string[]): Promise<void> {
  await deleteDrafts(recordIds);
  await Image.clearDiskCache();
}
