import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";

const CONTENT_TYPES = { ".html": "text/html", ".js": "text/javascript", ".css": "text/css" };

/** Serves the files of `directory` on a free loopback port. */
export async function serveDirectory(directory) {
  const server = createServer(async (request, response) => {
    // URL parsing removes ".." segments, so the path stays inside `directory`.
    const { pathname } = new URL(request.url, "http://127.0.0.1");
    const filePath = path.join(directory, pathname === "/" ? "index.html" : pathname);
    try {
      const content = await readFile(filePath);
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
      response.writeHead(200, { "Content-Type": contentType }).end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
