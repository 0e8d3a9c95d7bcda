import { once } from "node:events";
import http from "node:http";

import { createStore } from "zustand";

import { createApiClient } from "./createApiClient";

function createClient(apiUrl) {
  const connectivity = createStore(() => ({ isConnected: true, isReachable: true }));
  const credentials = { get: () => ({ memberId: "member-1", accessToken: "token-1" }) };
  return { connectivity, api: createApiClient({ apiUrl, credentials, connectivity }) };
}

async function startUnresponsiveServer() {
  const server = http.createServer(() => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server;
}

test("requests have a timeout of 15 s", async () => {
  const adapter = async (config) => ({ status: 200, data: config.timeout });

  expect(await createClient("http://127.0.0.1").api.send({ url: "/me", adapter })).toBe(15_000);
});

test("a timeout is a network error and marks the server unreachable", async () => {
  const server = await startUnresponsiveServer();
  const { api, connectivity } = createClient(`http://127.0.0.1:${server.address().port}`);

  const [{ reason }] = await Promise.allSettled([api.send({ url: "/me", timeout: 50 })]);
  server.close();

  expect(reason).toMatchObject({ code: "network_error", message: "timeout of 50ms exceeded" });
  expect(connectivity.getState().isReachable).toBe(false);
});
