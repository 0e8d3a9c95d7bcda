import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

const FIX_TIMEOUT_MS = 20_000;

/** Resolves to null without a fix. Indoors, expo-location can wait for one indefinitely. */
function readCoordinates() {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(
        ({ coords }) => resolve(coords),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timeoutId));
  });
}

export const location = {
  /** Resolves to `{status: "located" | "denied" | "unavailable", position?, accuracyMeters?}`. */
  async getCurrentPosition() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: "denied" };

    const coordinates = await readCoordinates();
    if (!coordinates) return { status: "unavailable" };
    return {
      status: "located",
      position: { lat: coordinates.latitude, lng: coordinates.longitude },
      accuracyMeters: coordinates.accuracy,
    };
  },
};
