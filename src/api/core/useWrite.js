import { useDataRuntime, useMemberSync } from "../../offline/DataContext";
import useStableCallback from "../../utils/useStableCallback";
import { ApiError } from "../ApiError";

// A write function keeps its identity, so that an effect that depends on it does not repeat.

/**
 * Returns an async function that passes its arguments to `buildWrite` and queues the result.
 * It resolves `{ id, isPending }`, or throws the ApiError of a prompt rejection.
 */
export function useQueuedWrite(buildWrite) {
  const { queue } = useMemberSync();
  return useStableCallback(async (...parameters) => {
    const write = buildWrite(...parameters);
    return write.isEmpty ? { id: write.recordId, isPending: false } : queue.enqueue(write);
  });
}

/**
 * For writes that are useless without the server's answer, such as creating an invite code.
 * `buildRequest` returns an axios configuration. The function resolves with the response body, and
 * throws `connection_required` when the server is unreachable.
 */
export function useOnlineWrite(buildRequest) {
  const { api } = useDataRuntime();
  const { scheduleInvalidation } = useMemberSync();
  return useStableCallback(async (...parameters) => {
    try {
      return await api.send(buildRequest(...parameters));
    } catch (error) {
      if (error.code !== "network_error") throw error;
      throw new ApiError({ code: "connection_required", cause: error });
    } finally {
      scheduleInvalidation();
    }
  });
}
