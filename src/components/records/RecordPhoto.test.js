import { renderAsync, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { ServicesContext } from "../../services/ServicesContext";
import { SessionContext, createSessionStore } from "../../stores/session";
import RecordPhoto from "./RecordPhoto";

test.each([
  ["/photos/1", "memory-disk"],
  ["/shared/photos/1", "memory"],
])("%s has the cache policy %s", async (url, expectedPolicy) => {
  await renderAsync(
    <ServicesContext value={{ apiUrl: "http://127.0.0.1" }}>
      <SessionContext value={createSessionStore({ status: "signedIn" })}>
        <RecordPhoto url={url} />
      </SessionContext>
    </ServicesContext>,
  );

  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe(expectedPolicy);
});
