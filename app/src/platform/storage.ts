import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const TOKEN = 'kursiva.token';

/** iOS may launch the app while the phone is locked, and a failed read would sign the user out. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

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
        write: (token: string) => SecureStore.setItemAsync(TOKEN, token, KEYCHAIN_OPTIONS),
        erase: () => SecureStore.deleteItemAsync(TOKEN),
      };
