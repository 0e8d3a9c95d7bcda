// Exports the Android and iOS bundles, and fails when one exceeds the size budget.
import { readFileSync, statSync } from "node:fs";

import { startExpo, waitForExit } from "./processes.mjs";

const MAX_BUNDLE_BYTES = 5_000_000;
const PLATFORMS = ["android", "ios"];

// The Hermes compiler has no build for Linux on Arm, where the JavaScript is measured instead.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";

const exitCode = await waitForExit(
  startExpo([
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    // Moves debug information from the bytecode to the map, as an Android release build does.
    "--source-maps",
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ]),
);
if (exitCode !== 0) process.exit(exitCode);

const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));

for (const platform of PLATFORMS) {
  const { size } = statSync(`dist/${fileMetadata[platform].bundle}`);
  console.log(`${platform}: ${size} bytes (limit ${MAX_BUNDLE_BYTES})`);
  if (size > MAX_BUNDLE_BYTES) process.exitCode = 1;
}
