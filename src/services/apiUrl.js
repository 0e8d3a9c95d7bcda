const DEFAULT_DEVELOPMENT_PORT = "8000";

/**
 * Returns the server's base URL, without a trailing slash.
 *
 * A release build sets `configuredUrl`. In development the server runs on the computer that serves
 * the bundle, so its address is `expoHostUri` ("192.168.0.12:8081") with the server's port.
 */
export function resolveApiUrl({ configuredUrl, expoHostUri, developmentPort }) {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, "");
  if (!expoHostUri) {
    throw new Error("EXPO_PUBLIC_API_URL must be set for a build that Expo CLI does not serve.");
  }
  const hostname = expoHostUri.replace(/(:\d+)?(\/.*)?$/, "");
  return `http://${hostname}:${developmentPort || DEFAULT_DEVELOPMENT_PORT}`;
}
