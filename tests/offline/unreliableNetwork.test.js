import { setTimeout as sleep } from "node:timers/promises";

import { buildCreate, buildUpdate } from "../../src/api/core/writes";
import { createAgency } from "../support/createAgency";
import { createDevice } from "../support/createDevice";
import { seedProperty } from "../support/records";
import { startRuntime } from "../support/startRuntime";

const SEED = 20_270_111;
const FAULTS = ["dropRequest", "dropResponse", 401, 503, "restart"];
const FAULT_PROBABILITY = 0.3;
const NUMBERS = Array.from({ length: 100 }, (_, index) => index + 2);

/** The Park-Miller generator. */
function createRandom(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/**
 * The server numbers properties in order of arrival, and refuses a price edit that is repeated or
 * out of order, because its `previousPrice` no longer matches.
 */
function buildWrites(property) {
  const { type, operation, currency } = property;
  return NUMBERS.flatMap((number) => [
    buildCreate({
      resource: "properties",
      values: { address: `Gorriti ${number}`, type, operation, currency, price: 1 },
    }),
    buildUpdate({
      resource: "properties",
      record: property,
      values: { price: number },
      preconditions: { previousPrice: number - 1, previousCurrency: currency },
    }),
  ]);
}

test("200 queued writes arrive once and in order through faults and restarts", async () => {
  const agency = await createAgency();
  const property = await seedProperty(agency, { address: "Gorriti 1", price: 1 });
  const { proxy, services } = await createDevice({ member: agency.admin });
  services.network.setConnected(false);
  let runtime = await startRuntime(services);
  for (const write of buildWrites(property)) await runtime.getQueue().enqueue(write);

  const getRandomNumber = createRandom(SEED);
  const injectedFaults = new Set();
  let isStopped = false;
  proxy.selectFault = ({ method, url }) => {
    if (method === "GET" || getRandomNumber() > FAULT_PROBABILITY) return undefined;
    const fault = FAULTS[Math.floor(getRandomNumber() * FAULTS.length)];
    if (fault === 401 && url === "/auth/refresh") return undefined;
    injectedFaults.add(fault);
    if (fault !== "restart") return fault;
    runtime.stop();
    isStopped = true;
    return undefined;
  };
  services.network.setConnected(true);
  while (runtime.getEntries().some((entry) => entry.status === "queued")) {
    if (isStopped) {
      isStopped = false;
      // A restart injected while this runtime was starting has stopped only its predecessor.
      runtime.stop();
      runtime = await startRuntime(services);
    }
    // Skips the backoff, as returning to the app does.
    runtime.getQueue().resume();
    await sleep(10);
    expect(runtime.getEntries().filter((entry) => entry.status === "rejected")).toEqual([]);
  }

  const { items: properties } = await agency.api.get("/properties?limit=200");
  const { items: timeline } = await agency.api.get(`/timeline?propertyId=${property.id}&limit=200`);
  properties.sort((a, b) => a.referenceNumber - b.referenceNumber);
  const priceChanges = timeline.filter(({ kind }) => kind === "priceChange").reverse();
  expect(injectedFaults).toEqual(new Set(FAULTS));
  expect(properties.map(({ address }) => address)).toEqual(
    [1, ...NUMBERS].map((number) => `Gorriti ${number}`),
  );
  expect(priceChanges.map(({ details }) => details.price)).toEqual(NUMBERS);
});
