import { resolveApiUrl } from "./apiUrl";

test.each([
  ["192.168.0.12:8081", "http://192.168.0.12:8000"],
  ["127.0.0.1:8081/path", "http://127.0.0.1:8000"],
  ["laptop.local", "http://laptop.local:8000"],
  ["[fe80::1]:8081", "http://[fe80::1]:8000"],
])("derives the URL from Expo's host %s", (expoHostUri, expected) => {
  expect(resolveApiUrl({ expoHostUri })).toBe(expected);
});

test("uses the given development port", () => {
  expect(resolveApiUrl({ expoHostUri: "10.0.0.5:8081", developmentPort: "8123" })).toBe(
    "http://10.0.0.5:8123",
  );
});

test("prefers the configured URL and removes its trailing slash", () => {
  expect(
    resolveApiUrl({ configuredUrl: "https://api.example.com/", expoHostUri: "10.0.0.5:8081" }),
  ).toBe("https://api.example.com");
});

test("names the missing setting in a release build", () => {
  expect(() => resolveApiUrl({})).toThrow("EXPO_PUBLIC_API_URL");
});
