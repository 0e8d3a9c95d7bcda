import { readdirSync, statSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY, startExpo, waitForExit } from "../../dev/scripts/processes.mjs";

export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/preview/dist");
const SOURCE_DIRECTORIES = ["src", "assets", "dev/fakes", "dev/preview"];
const GENERATED_PATH = /^dev\/preview\/(dist|\.expo)/;

function getModificationTime(filePath) {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isBuildCurrent() {
  const buildTime = getModificationTime(path.join(BUILD_DIRECTORY, "index.html"));
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map((name) =>
      path.join(directory, name),
    ),
  );
  return [...sourcePaths, "package-lock.json"]
    .filter((sourcePath) => !GENERATED_PATH.test(sourcePath))
    .every((sourcePath) => getModificationTime(path.join(ROOT_DIRECTORY, sourcePath)) < buildTime);
}

/** Exports the preview to `BUILD_DIRECTORY`, unless that export is newer than every source file. */
export async function buildPreview() {
  if (isBuildCurrent()) return;
  const expo = startExpo(
    ["export", "--platform", "web", "--no-minify", "--output-dir", "dist", "dev/preview"],
    { stdio: ["ignore", "ignore", "inherit"] },
  );
  const exitCode = await waitForExit(expo);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
}
