import { press } from "./interactions";

/** From any tab, opens the entry of Settings whose title is `title`. */
export async function openSetting(title) {
  await press("Más");
  await press(/^Ajustes/);
  await press(new RegExp(`^${title}`));
}
