import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { fileContents } from "../../tests/support/fileSystemMock";
import { photos } from "./photos";

jest.mock("expo-file-system", () => require("../../tests/support/fileSystemMock"));
jest.mock("expo-image", () => ({
  Image: {
    clearDiskCache: jest.fn(),
    clearMemoryCache: jest.fn(),
    getCachePathAsync: async (key) => (key === "/photos/seen" ? "/cache/images/1" : null),
  },
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));

function arrangeSelection(size) {
  const assets = [{ uri: "file:///cache/original.heic", ...size }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const saveAsync = async ({ format }) => {
    const uri = `file:///cache/a1.${format === "jpeg" ? "jpg" : format}`;
    fileContents.set(uri, format);
    return { uri };
  };
  const context = {
    resize: jest.fn(),
    release() {},
    renderAsync: async () => ({ saveAsync, release() {} }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => fileContents.clear());

test("moves a picked photo from the cache to the document directory", async () => {
  arrangeSelection({ width: 800, height: 600 });

  const result = await photos.pickFromLibrary();

  expect(result).toEqual({
    status: "picked",
    photos: [{ uri: "file:///documents/photos/a1.jpg" }],
  });
  expect([...fileContents.keys()]).toEqual(["file:///documents/photos/a1.jpg"]);
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])("limits the longer edge of %j to 1600 pixels", async (size, expectedCalls) => {
  const context = arrangeSelection(size);

  await photos.pickFromLibrary();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test("reports a closed picker as cancelled", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickFromLibrary()).toEqual({ status: "cancelled", photos: [] });
});

test("reports a denied camera permission", async () => {
  expect(await photos.takeWithCamera()).toEqual({ status: "denied", photos: [] });
});

test("finds a queued photo after the document directory has moved", async () => {
  fileContents.set("file:///documents/photos/a1.jpg", "jpeg");

  expect(await photos.createUploadPart("file:///previous-container/photos/a1.jpg")).toEqual({
    uri: "file:///documents/photos/a1.jpg",
    name: "a1.jpg",
    type: "image/jpeg",
  });
});

test("displays a queued photo from the current document directory", () => {
  expect(photos.resolveUri("file:///previous-container/photos/a1.jpg")).toBe(
    "file:///documents/photos/a1.jpg",
  );
});

test("rejects the upload of a missing file", async () => {
  await expect(photos.createUploadPart("file:///documents/photos/a1.jpg")).rejects.toThrow(
    "does not exist",
  );
});

test("ignores the deletion of a missing file", async () => {
  await expect(photos.deleteFile("file:///documents/photos/a1.jpg")).resolves.toBeUndefined();
});

test("uploads a logo as PNG, which keeps its transparency", async () => {
  arrangeSelection({ width: 800, height: 600 });

  const result = await photos.pickLogo();

  expect(await photos.createUploadPart(result.photos[0].uri)).toMatchObject({
    name: "a1.png",
    type: "image/png",
  });
});

test("clears the image caches in memory and on disk", async () => {
  await photos.clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test.each([
  ["/photos/seen", "anBlZw=="],
  ["/photos/unseen", null],
])("reads %s from the image cache as %s", async (url, expected) => {
  fileContents.set("file:///cache/images/1", "jpeg");

  await expect(photos.readStoredBase64(url)).resolves.toBe(expected);
});
