import { getBackoffDelayMs } from "./backoff";

// The server pings every 25 s. Mobile networks drop connections without closing them.
const HEARTBEAT_TIMEOUT_MS = 60_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Keeps a WebSocket to /events open between `connect` and `disconnect`. */
export function createLiveUpdates({
  apiUrl,
  getAccessToken,
  onReady,
  onChange,
  onUnauthenticated,
}) {
  let socket = null;
  let timer;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    disconnect();
    failureCount += 1;
    timer = setTimeout(connect, getBackoffDelayMs(failureCount));
  }

  function resetHeartbeatTimer() {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    resetHeartbeatTimer();
    const { type, resources } = JSON.parse(data);
    if (type === "change") onChange(resources);
    // A connection that fails right after its handshake must keep backing off.
    if (type === "ready") onReady();
    else failureCount = 0;
  }

  function connect() {
    disconnect();
    const token = getAccessToken();
    socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    // A close event follows every error event.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === UNAUTHENTICATED_CLOSE_CODE) onUnauthenticated(token);
    };
    resetHeartbeatTimer();
  }

  return { connect, disconnect, scheduleReconnect };
}
