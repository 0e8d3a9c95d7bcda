import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const PHOTO_ENCODING = { maxEdgePixels: 1600, format: SaveFormat.JPEG, compress: 0.8 };
// JPEG would turn a logo's transparent background black.
const LOGO_ENCODING = { maxEdgePixels: 720, format: SaveFormat.PNG };
const MAX_SELECTION_COUNT = 20;

function getPhotoDirectory() {
  return new Directory(Paths.document, "photos");
}

// iOS moves the document directory on app updates, so only the file name of a stored URI is stable.
function getPhotoFile(uri) {
  return new File(getPhotoDirectory(), uri.split("/").pop());
}

async function resizeAndStorePhoto({ uri, width, height }, { maxEdgePixels, ...saveOptions }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync(saveOptions);
  context.release();
  image.release();

  // saveAsync writes to the cache, which the system may purge before a queued upload runs.
  getPhotoDirectory().create({ idempotent: true });
  const file = getPhotoFile(saved.uri);
  await new File(saved.uri).move(file);
  return { uri: file.uri };
}

async function pickPhotos(requestPermission, launchPicker, encoding = PHOTO_ENCODING) {
  const permission = await requestPermission();
  if (!permission.granted) return { status: "denied", photos: [] };

  const result = await launchPicker();
  if (result.canceled) return { status: "cancelled", photos: [] };

  // Sequential, because each decoded camera image takes about 50 MB.
  const storedPhotos = [];
  for (const asset of result.assets) {
    storedPhotos.push(await resizeAndStorePhoto(asset, encoding));
  }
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

  pickLogo: () =>
    pickPhotos(
      ImagePicker.requestMediaLibraryPermissionsAsync,
      () => ImagePicker.launchImageLibraryAsync({ mediaTypes: ["images"] }),
      LOGO_ENCODING,
    ),

  takeWithCamera: () =>
    pickPhotos(ImagePicker.requestCameraPermissionsAsync, () =>
      ImagePicker.launchCameraAsync({ mediaTypes: ["images"] }),
    ),

  /** The current location of a stored photo, whose `uri` may predate an app update. */
  resolveUri: (uri) => getPhotoFile(uri).uri,

  /** React Native's FormData streams a part of this shape from disk. */
  async createUploadPart(uri) {
    const file = getPhotoFile(uri);
    // XMLHttpRequest reports a missing file as a network error, which would be retried forever.
    if (!file.exists) throw new Error(`Photo file does not exist: ${file.uri}`);
    const type = file.name.endsWith(".png") ? "image/png" : "image/jpeg";
    return { uri: file.uri, name: file.name, type };
  },

  /** Reads a queued photo, or the server path `url` if it has been displayed. Otherwise null. */
  async readStoredBase64(url) {
    if (!url.startsWith("/")) return getPhotoFile(url).base64();
    const cachePath = await Image.getCachePathAsync(url);
    // An unreadable file is a cache miss. Expo Go keeps the cache outside the app's directories.
    return cachePath && new File(`file://${cachePath}`).base64().catch(() => null);
  },

  async deleteFile(uri) {
    const file = getPhotoFile(uri);
    if (file.exists) file.delete();
  },

  /** Removes every downloaded image. Photos that wait for their upload stay. */
  clearCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
