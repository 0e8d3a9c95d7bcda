import * as SecureStore from "expo-secure-store";

// A refresh token belongs to one device, so it is excluded from backups. It stays readable while
// the phone is locked, because a queued write may still be sending.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may contain only letters, digits, ".", "-" and "_". */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
