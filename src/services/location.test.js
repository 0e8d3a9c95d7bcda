import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));
afterEach(() => jest.useRealTimers());

test("returns the position and its accuracy", async () => {
  const coords = { latitude: -34.58, longitude: -58.43, accuracy: 12 };
  getCurrentPositionAsync.mockResolvedValue({ coords });

  expect(await location.getCurrentPosition()).toEqual({
    status: "located",
    position: { lat: -34.58, lng: -58.43 },
    accuracyMeters: 12,
  });
});

test("reports a denied permission", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCurrentPosition()).toEqual({ status: "denied" });
});

test("reports disabled location services as unavailable", async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await location.getCurrentPosition()).toEqual({ status: "unavailable" });
});

test("stops waiting for a fix after 20 seconds", async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ status: "unavailable" });
});
