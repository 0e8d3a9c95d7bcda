// Writes one PNG per scene of e2e/scenes/ to screenshots/. docs/development.md lists the options.
import path from "node:path";
import { parseArgs } from "node:util";

import { loadScenes } from "./support/loadScenes.mjs";
import { startPreview } from "./support/startPreview.mjs";
import { writeContactSheets } from "./support/writeContactSheets.mjs";

const OUTPUT_DIRECTORY = "screenshots";

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: "string", default: "390" },
    height: { type: "string", default: "844" },
    language: { type: "string", default: "es" },
    role: { type: "string" },
    sheets: { type: "boolean", default: false },
  },
});
const width = Number(options.width);

/** Captures a scene even when it fails, since the picture shows why. Returns the file's path. */
async function captureScene(preview, scene) {
  const role = scene.role ?? options.role;
  const app = await preview.openApp({
    role,
    width,
    height: Number(options.height),
    language: options.language,
  });
  const errors = app.pageErrors;
  try {
    await scene.open?.(app);
    await app.waitForIdle();
  } catch (error) {
    errors.push(error.message);
  }

  const fileName = [scene.name, width, options.language, options.role].filter(Boolean).join("-");
  const filePath = path.join(OUTPUT_DIRECTORY, `${fileName}.png`);
  await app.page.screenshot({ path: filePath });
  await app.close();

  console.log(filePath);
  if (errors.length > 0) {
    console.error(`Scene ${scene.name} failed:\n${errors.join("\n")}`);
    process.exitCode = 1;
  }
  return filePath;
}

const scenes = (await loadScenes()).filter(
  ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
);
if (scenes.length === 0) throw new Error(`No scene name contains ${nameFilters.join(" or ")}.`);

const preview = await startPreview();
const filePaths = [];
for (const scene of scenes) filePaths.push(await captureScene(preview, scene));

if (options.sheets) {
  const sheetPaths = await writeContactSheets(preview.browser, {
    filePaths,
    width,
    outputDirectory: OUTPUT_DIRECTORY,
  });
  console.log(sheetPaths.join("\n"));
}
await preview.stop();
