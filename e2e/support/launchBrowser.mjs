import { existsSync } from "node:fs";
import path from "node:path";

import { chromium } from "playwright-core";

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    // Chromium refuses to start as root with its sandbox.
    chromiumSandbox: process.getuid() !== 0,
    args: ["--disable-gpu", "--disable-quic"],
  });
}
