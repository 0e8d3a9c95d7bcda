// Fails when a Hermes bundle of the last `expo export` exceeds the budget.
import { readFileSync, statSync } from "node:fs";

const MAX_BUNDLE_BYTES = 5_000_000;

const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));

for (const platform of ["android", "ios"]) {
  const { size } = statSync(`dist/${fileMetadata[platform].bundle}`);
  console.log(`${platform}: ${size} bytes (limit ${MAX_BUNDLE_BYTES})`);
  if (size > MAX_BUNDLE_BYTES) process.exitCode = 1;
}
