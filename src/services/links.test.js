import { Linking, Platform } from "react-native";

import { links } from "./links";

test("hands a URL to the system unchanged", async () => {
  await links.openUrl("tel:+541155550101");

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+541155550101");
});

test("rejects when no app handles the URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(links.openUrl("mailto:ana@example.com")).rejects.toThrow("Unable to open URL");
});

test("treats a refused call as a cancellation on iOS only", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));

  const result = await links.openUrl("tel:+541155550101").catch(() => "rejected");

  expect(result).toBe(Platform.select({ ios: false, android: "rejected" }));
});

test("opens the app's system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
