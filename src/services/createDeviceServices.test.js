import * as Clipboard from "expo-clipboard";
import * as SecureStore from "expo-secure-store";

import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createDeviceServices } from "./createDeviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-constants", () => ({
  ExecutionEnvironment: {},
  expoConfig: { hostUri: "192.168.0.12:8081" },
}));
jest.mock("expo-contacts", () => ({}));
jest.mock("expo-image-manipulator", () => ({ SaveFormat: {} }));
jest.mock("expo-mail-composer", () => ({}));
jest.mock("expo-location", () => ({}));
jest.mock("react-native-maps", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "deviceOnly",
  setItemAsync: jest.fn(),
}));

test("addresses the server on Expo's host", () => {
  expect(createDeviceServices().apiUrl).toBe("http://192.168.0.12:8000");
});

test("has a fake for each method of each adapter", () => {
  const { apiUrl, storage, ...adapters } = createDeviceServices();
  const fakes = createFakeServices();

  const missingMethods = Object.entries(adapters).flatMap(([serviceName, adapter]) =>
    Object.keys(adapter)
      .filter((methodName) => fakes[serviceName]?.[methodName] === undefined)
      .map((methodName) => `${serviceName}.${methodName}`),
  );

  expect(missingMethods).toEqual([]);
});

test("excludes secrets from device backups", async () => {
  await createDeviceServices().secureStorage.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "deviceOnly",
  });
});

test("copies text to the clipboard", async () => {
  await createDeviceServices().clipboard.copyText("K7QD-2M4X");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("K7QD-2M4X");
});
