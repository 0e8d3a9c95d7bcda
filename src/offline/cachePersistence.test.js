import { QueryClient } from "@tanstack/react-query";

import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { ApiError } from "../api/ApiError";
import { createCachePersistence } from "./cachePersistence";

const LIMITS = { maxKeyBytes: 1_000, maxTotalBytes: 1_500 };

async function openCache(storage, memberId = "member") {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const cache = createCachePersistence({ storage, queryClient, memberId, limits: LIMITS });
  await cache.restore();
  cache.start();
  return queryClient;
}

/** Runs the queries in order, then returns the names of those that a restart restores. */
async function getRestoredNames(queries, restoringMemberId) {
  const storage = createFakeStorage();
  const queryClient = await openCache(storage);
  for (const { name, text = "", error, meta } of queries) {
    await queryClient.prefetchQuery({
      queryKey: [name],
      queryFn: () => (error ? Promise.reject(error) : { text }),
      meta: { persist: true, ...meta },
    });
    await jest.advanceTimersByTimeAsync(1);
  }
  const restoredClient = await openCache(storage, restoringMemberId);
  return restoredClient.getQueriesData({}).map(([[name]]) => name);
}

beforeEach(() => jest.useFakeTimers());

test("keeps data whose last refetch failed", async () => {
  const error = new ApiError({ code: "network_error" });
  expect(await getRestoredNames([{ name: "a" }, { name: "a", error }])).toEqual(["a"]);
});

test("removes data that the member may no longer read", async () => {
  const error = new ApiError({ status: 403, code: "forbidden" });
  expect(await getRestoredNames([{ name: "a" }, { name: "a", error }])).toEqual([]);
});

test("skips a query that opts out", async () => {
  expect(await getRestoredNames([{ name: "a", meta: { persist: false } }])).toEqual([]);
});

test("skips a query whose UTF-8 size passes the limit per key", async () => {
  expect(await getRestoredNames([{ name: "a", text: "ñ".repeat(500) }])).toEqual([]);
});

test("evicts the oldest query that is not pinned", async () => {
  const text = "x".repeat(600);
  const queries = [
    { name: "pinned", text, meta: { isPinned: true } },
    { name: "older", text },
    { name: "newer", text },
  ];
  expect(await getRestoredNames(queries)).toEqual(["pinned", "newer"]);
});

test("restores nothing for another member", async () => {
  expect(await getRestoredNames([{ name: "a" }], "colleague")).toEqual([]);
});
