import { once } from "node:events";
import http from "node:http";
import net from "node:net";

import { registerCleanup } from "./cleanup";

/**
 * A proxy between one app and the shared fake API, so that a fault affects only one test.
 *
 * `proxy.selectFault({ method, url })` decides each request's fault: "dropRequest",
 * "dropResponse" (after the server has committed), a status to answer with, an object to answer
 * with as JSON, or nothing.
 * `proxy.requests` lists the requests that reached the server.
 */
export async function startFaultProxy() {
  const { hostname: host, port } = new URL(process.env.FAKE_API_URL);
  const sockets = new Set();
  const proxy = { selectFault: () => undefined, requests: [] };

  function forwardRequest(request, response) {
    const { method, url, headers } = request;
    const fault = proxy.selectFault({ method, url });
    if (fault === "dropRequest") return request.destroy();
    if (typeof fault === "number") return response.writeHead(fault).end();
    if (fault instanceof Object) return response.end(JSON.stringify(fault));

    proxy.requests.push({ method, url, headers });
    const upstream = http.request({ host, port, method, path: url, headers, agent: false });
    upstream.on("error", () => response.destroy());
    upstream.on("response", (upstreamResponse) => {
      if (fault === "dropResponse") response.destroy();
      else response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
    response.on("close", () => upstream.destroy());
    request.pipe(upstream);
  }

  function forwardWebSocket({ method, url, headers }, socket) {
    if (proxy.selectFault({ method, url })) return socket.destroy();
    const upstream = net.connect(port, host);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`${method} ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
    upstream.on("error", () => socket.destroy());
    socket.on("error", () => upstream.destroy());
    socket.on("close", () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
  }

  const server = http.createServer(forwardRequest).on("upgrade", forwardWebSocket);
  server.on("connection", (socket) => sockets.add(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  proxy.url = `http://127.0.0.1:${server.address().port}`;

  registerCleanup(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
  return proxy;
}
