import { createStore } from "zustand";

import { ApiError } from "../api/ApiError";
import { createSerialExecutor } from "../utils/createSerialExecutor";
import { classifyFailure } from "./classifyFailure";
import { createQueueWorker } from "./createQueueWorker";
import {
  findBlockedEntries,
  findEntriesAddressing,
  findNextEntry,
  getCreatedIds,
} from "./dependencies";
import {
  acknowledgeEntry,
  createEntry,
  editEntry,
  isUnsent,
  rejectEntry,
  resetEntry,
} from "./queueEntry";
import { RESPONSE_TIMEOUT_MS } from "./responseTimeout";

// Acknowledged entries cover cached data that was fetched before them and not refetched since.
const MAX_ACKNOWLEDGED_COUNT = 100;

/** One member's ordered, durable queue of writes. docs/offline.md describes its guarantees. */
export function createWriteQueue({ queueStorage, send, deleteFile, isConnected, onAcknowledge }) {
  const store = createStore(() => ({ entries: [] }));
  const abortController = new AbortController();
  const { signal } = abortController;
  const executeSerially = createSerialExecutor();
  // By sequence, the callbacks of forms that still wait for the server's response.
  const responseListeners = new Map();
  let lastSequence = 0;

  const getEntries = () => store.getState().entries;
  const getAcknowledgedEntries = () => getEntries().filter((entry) => !isUnsent(entry));
  const findEntry = ({ sequence }) => getEntries().find((entry) => entry.sequence === sequence);

  const workers = ["records", "uploads"].map((channel) =>
    createQueueWorker({
      getNextEntry: () => !signal.aborted && isConnected() && findNextEntry(getEntries(), channel),
      processEntry,
    }),
  );

  function resume() {
    workers.forEach((worker) => worker.resume());
  }

  function publishEntry(entry) {
    const others = getEntries().filter((other) => other.sequence !== entry.sequence);
    store.setState({ entries: [...others, entry].sort((a, b) => a.sequence - b.sequence) });
  }

  /** Stores the user's input. It reaches the screen and the server only once it is durable. */
  function saveInput(entry) {
    return executeSerially(async () => {
      try {
        await queueStorage.saveEntry(entry);
      } catch (cause) {
        throw new ApiError({
          code: "device_storage_full",
          message: "Cannot store the write",
          cause,
        });
      }
      publishEntry(entry);
    });
  }

  /** If storage fails, a restart repeats the request, which its idempotency key makes harmless. */
  async function saveOutcome(entry) {
    publishEntry(entry);
    await Promise.allSettled([executeSerially(() => queueStorage.saveEntry(entry))]);
  }

  async function removeEntries(removedEntries) {
    if (removedEntries.length === 0) return;
    const sequences = removedEntries.map((entry) => entry.sequence);
    store.setState({ entries: getEntries().filter((e) => !sequences.includes(e.sequence)) });
    await Promise.allSettled(
      removedEntries.map(async (entry) => {
        await executeSerially(() => queueStorage.removeEntry(entry));
        if (entry.fileUri && isUnsent(entry)) await deleteFile(entry.fileUri);
      }),
    );
  }

  async function handleSuccess(entry, response) {
    await saveOutcome(acknowledgeEntry(entry, response));
    responseListeners.get(entry.sequence)?.({ isPending: false });
    onAcknowledge();
    if (entry.fileUri) await Promise.allSettled([deleteFile(entry.fileUri)]);
    if (entry.method === "DELETE") {
      await removeEntries(findEntriesAddressing(getEntries(), [entry.recordId]));
    }
    await removeEntries(getAcknowledgedEntries().slice(0, -MAX_ACKNOWLEDGED_COUNT));
    // The other channel may have been waiting for this entry.
    resume();
  }

  async function handleRejection(entry, error) {
    const listener = responseListeners.get(entry.sequence);
    // A form that is still open shows the error and keeps the input, so the queue need not.
    if (listener || entry.isSilent) {
      listener?.({ error });
      await removeEntries([entry]);
    } else {
      await saveOutcome(rejectEntry(entry, error));
    }
  }

  async function handleFailure(entry, error) {
    const failureClass = classifyFailure(entry, error);
    if (failureClass === "alreadyApplied") await handleSuccess(entry);
    if (failureClass === "rejected") await handleRejection(entry, error);
    if (failureClass === "serverError") {
      await saveOutcome({ ...entry, serverErrorCount: entry.serverErrorCount + 1 });
    }
    const isSettled = failureClass === "alreadyApplied" || failureClass === "rejected";
    if (!isSettled) releaseListeners();
    return isSettled;
  }

  async function processEntry(entry) {
    const [result] = await Promise.allSettled([send(entry, signal)]);
    // The queue was closed, or the entry discarded, during the request.
    if (signal.aborted || !findEntry(entry)) return true;
    if (result.status === "rejected") return handleFailure(entry, result.reason);
    await handleSuccess(entry, result.value);
    return true;
  }

  function releaseListeners() {
    responseListeners.forEach((listener) => listener({ isPending: true }));
  }

  function waitForResponse({ sequence }) {
    return new Promise((resolve) => {
      const timer = setTimeout(() => notifyCaller({ isPending: true }), RESPONSE_TIMEOUT_MS);
      function notifyCaller(outcome) {
        clearTimeout(timer);
        responseListeners.delete(sequence);
        resolve(outcome);
      }
      responseListeners.set(sequence, notifyCaller);
    });
  }

  /** Resolves once the write is stored and, when online, answered or 3 seconds old. */
  async function enqueue(write) {
    lastSequence += 1;
    const entry = createEntry(write, lastSequence);
    await saveInput(entry);
    const isBlocked = findBlockedEntries(getEntries()).includes(entry);
    const expectsResponse = isConnected() && !isBlocked && !entry.fileUri && !entry.isSilent;
    const outcome = expectsResponse ? waitForResponse(entry) : { isPending: true };
    resume();
    const { error, isPending } = await outcome;
    if (error) throw error;
    return { id: entry.recordId, isPending };
  }

  /** Queues a rejected entry again at its original position, with `body` if it was edited. */
  async function retry(entry, body) {
    await saveInput(body ? editEntry(entry, body) : resetEntry(entry));
    resume();
  }

  async function discard(entry) {
    await removeEntries([entry, ...findEntriesAddressing(getEntries(), getCreatedIds(entry))]);
    resume();
  }

  async function open() {
    const entries = await queueStorage.loadEntries();
    lastSequence = entries.at(-1)?.sequence ?? 0;
    store.setState({ entries });
  }

  function close() {
    abortController.abort();
    workers.forEach((worker) => worker.cancelRetry());
    releaseListeners();
  }

  const clearAcknowledged = () => removeEntries(getAcknowledgedEntries());
  const clear = () => removeEntries(getEntries());

  return { store, open, close, resume, enqueue, retry, discard, clearAcknowledged, clear };
}
