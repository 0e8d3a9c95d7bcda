import { readdirSync } from "node:fs";

const SCENES_URL = new URL("../scenes/", import.meta.url);

/**
 * Returns the scenes of every file in e2e/scenes/, named "<file>-<scene>".
 *
 * A file's default export lists `{name, role?, open?}`. `open(app)` brings the app from its first
 * screen to the state to capture; `app` is the result of `openApp` in startPreview.mjs.
 */
export async function loadScenes() {
  const scenes = [];
  for (const fileName of readdirSync(SCENES_URL).sort()) {
    const { default: areaScenes } = await import(new URL(fileName, SCENES_URL));
    const area = fileName.replace(".mjs", "");
    scenes.push(...areaScenes.map((scene) => ({ ...scene, name: `${area}-${scene.name}` })));
  }
  return scenes;
}
