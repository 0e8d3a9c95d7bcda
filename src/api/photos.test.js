import { act, renderHook } from "@testing-library/react-native";

import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { ServicesContext } from "../services/ServicesContext";
import { SessionContext, createSessionStore } from "../stores/session";
import { usePhotoSource } from "./photos";

const SERVICES = createFakeServices({ apiUrl: "https://api.example.com" });

function renderPhotoSource(url) {
  const session = createSessionStore({ credentials: { accessToken: "token-1" } });
  const wrapper = ({ children }) => (
    <ServicesContext value={SERVICES}>
      <SessionContext value={session}>{children}</SessionContext>
    </ServicesContext>
  );
  return { session, ...renderHook(() => usePhotoSource(url), { wrapper }) };
}

test("a server photo is requested with the Bearer token", () => {
  expect(renderPhotoSource("/photos/1").result.current).toEqual({
    uri: "https://api.example.com/photos/1",
    headers: { Authorization: "Bearer token-1" },
    cacheKey: "/photos/1",
  });
});

test("a refreshed token changes the header and keeps the cache key", () => {
  const { session, result } = renderPhotoSource("/photos/1");

  act(() => session.setState({ credentials: { accessToken: "token-2" } }));

  expect(result.current).toMatchObject({
    headers: { Authorization: "Bearer token-2" },
    cacheKey: "/photos/1",
  });
});

test.each(["file:///documents/photos/1.jpg", "https://other.example.com/1.jpg"])(
  "%s gets no token",
  (uri) => {
    expect(renderPhotoSource(uri).result.current).toEqual({ uri });
  },
);
