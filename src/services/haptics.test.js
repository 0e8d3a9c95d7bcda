import * as Haptics from "expo-haptics";

import { haptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each([
  ["notifySuccess", "success"],
  ["notifyError", "error"],
])("%s plays the %s feedback", async (methodName, expectedType) => {
  await haptics[methodName]();

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(expectedType);
});

test("notifySelection plays the selection feedback", async () => {
  await haptics.notifySelection();

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});
