import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const PYTHON_PATH = path.join(ROOT_DIRECTORY, "server/.venv/bin/python");
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, "node_modules/expo/bin/cli");

const runningChildren = new Set();

// No child outlives this process, whichever way it ends.
process.on("exit", () => runningChildren.forEach((child) => child.kill()));
process.on("SIGINT", () => process.exit(130));
process.on("SIGTERM", () => process.exit(143));

function startProcess(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options });
  runningChildren.add(child);
  child.on("exit", () => runningChildren.delete(child));
  return child;
}

export function startExpo(args, options) {
  return startProcess(process.execPath, [EXPO_CLI_PATH, ...args], options);
}

/** Runs a Python module of the server's virtual environment. Standard input is left to Expo. */
export function startPython(moduleName, args, stdout = "inherit") {
  if (!existsSync(PYTHON_PATH)) {
    console.error("server/.venv does not exist. Run the first command of README.md.");
    process.exit(1);
  }
  return startProcess(PYTHON_PATH, ["-m", moduleName, ...args], {
    stdio: ["ignore", stdout, "inherit"],
  });
}

/** Resolves to the exit code of `child`; a termination by signal counts as 1. */
export function waitForExit(child) {
  return new Promise((resolve) => child.on("exit", (exitCode) => resolve(exitCode ?? 1)));
}

/** Starts the in-memory API with the demo agency on a free loopback port. */
export function startFakeApi() {
  const child = startPython("dev.server.fake_api", ["--port", "0"], "pipe");
  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      const url = line.match(/^Listening on (\S+)/)?.[1];
      if (url) resolve({ url, stop: () => child.kill() });
    });
    child.on("exit", (exitCode) => reject(new Error(`The fake API exited with code ${exitCode}.`)));
  });
}
