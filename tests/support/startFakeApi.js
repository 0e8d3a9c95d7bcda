const { spawn } = require("node:child_process");
const { createInterface } = require("node:readline");

/** Jest's global setup: one fake API serves the whole run, and each test creates its own agency. */
module.exports = async function startFakeApi({ rootDir }) {
  const fakeApi = spawn(
    "server/.venv/bin/python",
    ["-m", "dev.server.fake_api", "--port", "0", "--empty"],
    { cwd: rootDir, stdio: ["ignore", "pipe", "inherit"] },
  );
  process.once("exit", () => fakeApi.kill());
  globalThis.fakeApiProcess = fakeApi;

  process.env.FAKE_API_URL = await new Promise((resolve, reject) => {
    fakeApi.once("error", reject);
    fakeApi.once("exit", (code) => reject(new Error(`The fake API exited with code ${code}`)));
    createInterface({ input: fakeApi.stdout }).on("line", (line) => {
      const match = /^Listening on (\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });
};
