import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { ApiError } from "../api/ApiError";
import { buildCreate, buildDelete, buildUpdate } from "../api/core/writes";
import { createWriteQueue } from "./createWriteQueue";
import { createQueueStorage } from "./queueStorage";

const OWNER = buildCreate({ resource: "clients", values: { id: "owner-id", name: "Ana" } });
const OTHER_CLIENT = buildCreate({ resource: "clients", values: { id: "other-id", name: "Luz" } });
const PROPERTY = buildCreate({
  resource: "properties",
  values: { id: "property-id", ownerClientId: "owner-id" },
});
const PHOTO = {
  ...buildCreate({
    resource: "photos",
    url: "/properties/property-id/photos",
    values: { id: "photo-id" },
  }),
  fileUri: "file:///photo.jpg",
};
const VALIDATION_ERROR = new ApiError({ status: 422, code: "validation_failed" });

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function openQueue({ storage = createFakeStorage(), memberId = "member", isConnected } = {}) {
  const context = { storage, isConnected, send: jest.fn(async () => {}), deleteFile: jest.fn() };
  const queue = createWriteQueue({
    queueStorage: createQueueStorage(storage, memberId),
    send: context.send,
    deleteFile: context.deleteFile,
    isConnected: () => context.isConnected,
    onAcknowledge: () => {},
  });
  await queue.open();
  return Object.assign(context, {
    queue,
    getEntries: () => queue.store.getState().entries,
    getStatuses: () => context.getEntries().map((entry) => entry.status),
    getSentIds: () => context.send.mock.calls.map(([entry]) => entry.recordId),
    getSentKeys: () => context.send.mock.calls.map(([entry]) => entry.idempotencyKey),
    async connect() {
      context.isConnected = true;
      queue.resume();
      await flushPromises();
    },
  });
}

async function openQueueWith(writes) {
  const context = await openQueue();
  for (const write of writes) await context.queue.enqueue(write);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("enqueue", () => {
  test("resolves as sent when the server answers", async () => {
    const { queue } = await openQueue({ isConnected: true });
    expect(await queue.enqueue(OWNER)).toEqual({ id: "owner-id", isPending: false });
  });

  test("resolves as pending when the server does not answer in 3 seconds", async () => {
    const { queue, send } = await openQueue({ isConnected: true });
    send.mockReturnValue(new Promise(() => {}));
    const result = queue.enqueue(OWNER);
    await jest.advanceTimersByTimeAsync(3_000);
    expect(await result).toEqual({ id: "owner-id", isPending: true });
  });

  test("throws a prompt rejection and keeps no entry", async () => {
    const { queue, send, storage } = await openQueue({ isConnected: true });
    send.mockRejectedValue(VALIDATION_ERROR);
    await expect(queue.enqueue(OWNER)).rejects.toBe(VALIDATION_ERROR);
    await flushPromises();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test("throws device_storage_full and sends nothing when the entry cannot be stored", async () => {
    const { queue, send, storage } = await openQueue({ isConnected: true });
    storage.setItem = () => Promise.reject(new Error("database or disk is full"));
    await expect(queue.enqueue(OWNER)).rejects.toMatchObject({ code: "device_storage_full" });
    expect(send).not.toHaveBeenCalled();
  });
});

describe("retries", () => {
  test.each([408, 429, 502, 503, 504, 507])(
    "status %i keeps the order and the key",
    async (status) => {
      const { send, connect, getSentIds, getSentKeys } = await openQueueWith([OWNER, OTHER_CLIENT]);
      send.mockRejectedValueOnce(new ApiError({ status, code: "internal_error" }));
      await connect();
      await jest.advanceTimersByTimeAsync(1_000);
      expect(getSentIds()).toEqual(["owner-id", "owner-id", "other-id"]);
      expect(new Set(getSentKeys()).size).toBe(2);
    },
  );

  test("status 500 rejects the entry after five attempts", async () => {
    const { send, connect, getStatuses } = await openQueueWith([OWNER]);
    send.mockRejectedValue(new ApiError({ status: 500, code: "internal_error" }));
    await connect();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(send).toHaveBeenCalledTimes(5);
    expect(getStatuses()).toEqual(["rejected"]);
  });

  test("network errors never reject the entry", async () => {
    const { send, connect, getStatuses } = await openQueueWith([OWNER]);
    send.mockRejectedValue(new ApiError({ code: "network_error" }));
    await connect();
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(getStatuses()).toEqual(["queued"]);
  });

  test("deleting a record that is already deleted succeeds", async () => {
    const deletion = buildDelete({ resource: "clients", record: { id: "owner-id" } });
    const { send, connect, getStatuses } = await openQueueWith([deletion]);
    send.mockRejectedValue(new ApiError({ status: 404, code: "not_found" }));
    await connect();
    expect(getStatuses()).toEqual(["acknowledged"]);
  });
});

describe("after a rejection", () => {
  async function rejectFirstWrite(writes) {
    const context = await openQueueWith(writes);
    context.send.mockRejectedValueOnce(VALIDATION_ERROR);
    await context.connect();
    return context;
  }

  test("only dependent entries are held back", async () => {
    const { getStatuses } = await rejectFirstWrite([OWNER, PROPERTY, PHOTO, OTHER_CLIENT]);
    expect(getStatuses()).toEqual(["rejected", "queued", "queued", "acknowledged"]);
  });

  test("a later edit of the same record is held back", async () => {
    const buildRename = (name) =>
      buildUpdate({ resource: "clients", record: { id: "owner-id" }, values: { name } });
    const { getStatuses } = await rejectFirstWrite([buildRename("A"), buildRename("B")]);
    expect(getStatuses()).toEqual(["rejected", "queued"]);
  });

  test("an edit is sent with a new key and releases its dependents", async () => {
    const { queue, getEntries, getSentIds, getSentKeys } = await rejectFirstWrite([
      OWNER,
      PROPERTY,
    ]);
    await queue.retry(getEntries()[0], { id: "owner-id", name: "Ana María" });
    await flushPromises();
    expect(getSentIds()).toEqual(["owner-id", "owner-id", "property-id"]);
    expect(new Set(getSentKeys()).size).toBe(3);
  });

  test("discarding a property also discards its photos and their files", async () => {
    const { queue, getEntries, deleteFile } = await rejectFirstWrite([PROPERTY, PHOTO]);
    await queue.discard(getEntries()[0]);
    expect(getEntries()).toEqual([]);
    expect(deleteFile).toHaveBeenCalledWith("file:///photo.jpg");
  });

  test("discarding an owner keeps the property that references it", async () => {
    const { queue, getEntries } = await rejectFirstWrite([OWNER, PROPERTY]);
    await queue.discard(getEntries()[0]);
    expect(getEntries().map((entry) => entry.recordId)).toEqual(["property-id"]);
  });
});

test("a slow upload does not delay a record", async () => {
  const { queue, send, connect, getStatuses } = await openQueueWith([PROPERTY, PHOTO]);
  send.mockImplementation((entry) => (entry.fileUri ? new Promise(() => {}) : Promise.resolve()));
  await connect();
  await queue.enqueue(OTHER_CLIENT);
  expect(getStatuses()).toEqual(["acknowledged", "queued", "acknowledged"]);
});

test("another member on the same device does not load the entries", async () => {
  const { storage } = await openQueueWith([OWNER]);
  const { getEntries } = await openQueue({ storage, memberId: "colleague" });
  expect(getEntries()).toEqual([]);
});
