import { act, waitFor } from "@testing-library/react-native";

import { useProperties } from "../../src/api/properties";
import { createAgency, seedProperty } from "../support";
import { renderDataHook } from "../support/renderDataHook";

const PAGE_COUNT = 10;

/** Loads ten pages of one property each, and leaves the last one visible. */
async function renderScrolledList() {
  const agency = await createAgency();
  for (let count = 0; count < PAGE_COUNT; count += 1) await seedProperty(agency);
  const { result, proxy, runtime } = await renderDataHook(agency, () =>
    useProperties({ limit: 1 }),
  );
  const showItem = (index) =>
    act(async () => result.current.reportVisibleItem(result.current.items[index]));

  for (let index = 0; index < PAGE_COUNT; index += 1) {
    await waitFor(() => {
      if (result.current.items.length === index) result.current.loadMore();
      expect(result.current.items.length).toBeGreaterThan(index);
    });
    await showItem(index);
  }
  await waitFor(() => expect(runtime.getSession().sync.queryClient.isFetching()).toBe(0));
  proxy.requests.length = 0;

  return {
    result,
    showItem,
    renameItem: (index) =>
      agency.api.patch(`/properties/${result.current.items[index].id}`, {
        address: "Gorriti 4820",
      }),
    waitForRename: (index) =>
      waitFor(() => expect(result.current.items[index].address).toBe("Gorriti 4820")),
    getRequestedUrls: () =>
      new Set(
        proxy.requests.map(({ url }) => url).filter((url) => url.startsWith("/properties?limit=1")),
      ),
  };
}

test("a live change refetches three pages and keeps every loaded row", async () => {
  const list = await renderScrolledList();

  await list.renameItem(9);
  await list.waitForRename(9);

  expect(list.getRequestedUrls().size).toBe(3);
  expect(list.result.current.items).toHaveLength(10);
});

test("a skipped page is refetched when it becomes visible", async () => {
  const list = await renderScrolledList();
  await list.renameItem(2);
  await list.renameItem(9);
  await list.waitForRename(9);

  await list.showItem(2);

  await list.waitForRename(2);
  expect(list.result.current.items.map((item) => item.referenceNumber)).toEqual([10, 9, 8, 7]);
});
