import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createSessionStorage, parseSession } from "../../src/stores/sessionStorage";
import { startFaultProxy } from "./startFaultProxy";

/** A phone with its own storage and connection, signed in as `member` if there is one. */
export async function createDevice({ member, services: overrides } = {}) {
  const proxy = await startFaultProxy();
  const services = createFakeServices({ apiUrl: proxy.url, ...overrides });
  if (member) await createSessionStorage(services).save(parseSession(member.session));
  return { proxy, services };
}
