import { chooseFiles } from "./chooseFiles";

// Smaller than on a phone, because a queued photo is a data URI in localStorage (about 5 MB).
const MAX_EDGE_PIXELS = 800;

async function convertToPhoto(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement("canvas");
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext("2d").drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return { uri: canvas.toDataURL("image/jpeg", 0.7) };
}

export async function pickPhotoFiles() {
  const files = await chooseFiles({ accept: "image/*", multiple: true });
  const photos = await Promise.all(files.map(convertToPhoto));
  return { status: photos.length > 0 ? "picked" : "cancelled", photos };
}
