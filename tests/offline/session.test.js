import { waitFor } from "@testing-library/react-native";

import { buildCreate } from "../../src/api/core/writes";
import { createAgency } from "../support/createAgency";
import { createDevice } from "../support/createDevice";
import { startRuntime } from "../support/startRuntime";

const NEW_CLIENT = { resource: "clients", values: { name: "Ana Núñez", phones: ["11 5555-0101"] } };

async function startSignedIn({ role = "admin" } = {}) {
  const agency = await createAgency();
  const member = role === "admin" ? agency.admin : await agency.addMember(role);
  const { proxy, services } = await createDevice({ member });
  return { agency, proxy, services, runtime: await startRuntime(services) };
}

function replaceCredentials(runtime, values) {
  runtime.session.setState({ credentials: { ...runtime.getSession().credentials, ...values } });
}

test("concurrent requests with an expired token share one refresh", async () => {
  const { runtime, proxy } = await startSignedIn();
  replaceCredentials(runtime, { accessToken: "expired" });

  await Promise.all(["/clients", "/news", "/today"].map((url) => runtime.api.send({ url })));

  expect(proxy.requests.filter(({ url }) => url === "/auth/refresh")).toHaveLength(1);
});

test.each(["dropResponse", 503])("fault %s during a refresh keeps the session", async (fault) => {
  const { runtime, proxy } = await startSignedIn();
  replaceCredentials(runtime, { accessToken: "expired" });
  proxy.selectFault = ({ url }) => url === "/auth/refresh" && fault;
  await expect(runtime.api.send({ url: "/today" })).rejects.toThrow();
  proxy.selectFault = () => undefined;

  await expect(runtime.api.send({ url: "/today" })).resolves.toMatchObject({ hasClients: false });
});

test("a refused refresh token ends the session", async () => {
  const { runtime } = await startSignedIn();
  replaceCredentials(runtime, { accessToken: "expired", refreshToken: "revoked" });

  await expect(runtime.api.send({ url: "/today" })).rejects.toMatchObject({ status: 401 });

  expect(runtime.getSession()).toMatchObject({ status: "signedOut", hasExpired: true });
});

test("a write queued in an expired session is sent after the next sign-in", async () => {
  const { agency, runtime } = await startSignedIn();
  replaceCredentials(runtime, { accessToken: "expired", refreshToken: "revoked" });
  await runtime.getQueue().enqueue(buildCreate(NEW_CLIENT));

  await runtime.signIn(agency.admin.session);

  await waitFor(async () => expect((await agency.api.get("/clients")).totalCount).toBe(1));
});

test("a role without the permission gets the code forbidden", async () => {
  const { runtime } = await startSignedIn({ role: "agent" });
  const request = runtime.api.send({ method: "POST", url: "/invites", data: { role: "admin" } });
  await expect(request).rejects.toMatchObject({ status: 403, code: "forbidden" });
});

test("signing out clears the downloaded photos", async () => {
  const { runtime, services } = await startSignedIn();

  await runtime.signOut();

  expect(services.photos.cacheClearCount).toBe(1);
});

test("signing out leaves no token and no cached record on the device", async () => {
  const { runtime, services } = await startSignedIn();
  await waitFor(() => expect(services.storage.entries.size).toBeGreaterThan(1));
  await runtime.getQueue().enqueue(buildCreate(NEW_CLIENT));

  await runtime.signOut();

  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});
