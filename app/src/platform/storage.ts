import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const TOKEN = 'kursiva.token';

/** The sign-in token: in the keychain or keystore on a phone. A browser has neither. */
export const tokenStorage =
  Platform.OS === 'web'
    ? {
        read: () => AsyncStorage.getItem(TOKEN),
        write: (token: string) => AsyncStorage.setItem(TOKEN, token),
        erase: () => AsyncStorage.removeItem(TOKEN),
      }
    : {
        read: () => SecureStore.getItemAsync(TOKEN),
        write: (token: string) => SecureStore.setItemAsync(TOKEN, token),
        erase: () => SecureStore.deleteItemAsync(TOKEN),
      };
