import { createLiveUpdates } from "./liveUpdates";

function connectLiveUpdates() {
  const sockets = [];
  global.WebSocket = function FakeWebSocket(url) {
    sockets.push(Object.assign(this, { url, send: jest.fn(), close: jest.fn() }));
  };
  const listeners = { onReady: jest.fn(), onChange: jest.fn(), onUnauthenticated: jest.fn() };
  const apiUrl = "https://api.example.com";
  const liveUpdates = createLiveUpdates({ apiUrl, getAccessToken: () => "token", ...listeners });
  liveUpdates.connect();
  return { liveUpdates, sockets, ...listeners };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("sends the token in the first message and not in the URL", () => {
  const [socket] = connectLiveUpdates().sockets;
  socket.onopen();
  expect(socket.url).toBe("wss://api.example.com/events");
  expect(socket.send).toHaveBeenCalledWith('{"token":"token"}');
});

test("reconnects after a minute without messages", () => {
  const { sockets } = connectLiveUpdates();
  jest.advanceTimersByTime(61_000);
  expect(sockets).toHaveLength(2);
});

test("a ping keeps the connection", () => {
  const { sockets } = connectLiveUpdates();
  jest.advanceTimersByTime(50_000);
  sockets[0].onmessage({ data: '{"type":"ping"}' });
  jest.advanceTimersByTime(50_000);
  expect(sockets).toHaveLength(1);
});

test("reports the token that the server refused", () => {
  const { sockets, onUnauthenticated } = connectLiveUpdates();
  sockets[0].onclose({ code: 4401 });
  expect(onUnauthenticated).toHaveBeenCalledWith("token");
});

test("disconnect cancels a scheduled reconnection", () => {
  const { liveUpdates, sockets } = connectLiveUpdates();
  sockets[0].onclose({ code: 1006 });
  liveUpdates.disconnect();
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});
