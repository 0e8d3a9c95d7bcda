import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;
const MAX_SELECTION_COUNT = 20;

function getPhotoDirectory() {
  return new Directory(Paths.document, "photos");
}

// iOS moves the document directory on app updates, so only the file name of a stored URI is stable.
function getPhotoFile(uri) {
  return new File(getPhotoDirectory(), uri.split("/").pop());
}

async function resizeAndStorePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();

  // saveAsync writes to the cache, which the system may purge before a queued upload runs.
  getPhotoDirectory().create({ idempotent: true });
  const file = getPhotoFile(saved.uri);
  await new File(saved.uri).move(file);
  return { uri: file.uri };
}

async function pickPhotos(requestPermission, launchPicker) {
  const permission = await requestPermission();
  if (!permission.granted) return { status: "denied", photos: [] };

  const result = await launchPicker();
  if (result.canceled) return { status: "cancelled", photos: [] };

  // Sequential, because each decoded camera image takes about 50 MB.
  const storedPhotos = [];
  for (const asset of result.assets) storedPhotos.push(await resizeAndStorePhoto(asset));
  return { status: "picked", photos: storedPhotos };
}

export const photos = {
  pickFromLibrary: () =>
    pickPhotos(ImagePicker.requestMediaLibraryPermissionsAsync, () =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: MAX_SELECTION_COUNT,
      }),
    ),

  takeWithCamera: () =>
    pickPhotos(ImagePicker.requestCameraPermissionsAsync, () =>
      ImagePicker.launchCameraAsync({ mediaTypes: ["images"] }),
    ),

  /** React Native's FormData streams a part of this shape from disk. */
  async createUploadPart(uri) {
    const file = getPhotoFile(uri);
    // XMLHttpRequest reports a missing file as a network error, which would be retried forever.
    if (!file.exists) throw new Error(`Photo file does not exist: ${file.uri}`);
    return { uri: file.uri, name: file.name, type: "image/jpeg" };
  },

  async deleteFile(uri) {
    const file = getPhotoFile(uri);
    if (file.exists) file.delete();
  },
};
