import { getDocumentAsync } from "expo-document-picker";

import { documentPicker } from "./documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const FILE = { name: "cartera.csv", size: 120, uri: "file:///cache/DocumentPicker/1.csv" };

test("returns a copy in the cache, which stays readable for later uploads", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...FILE, lastModified: 1 }] });

  expect(await documentPicker.pickFile()).toEqual(FILE);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
});

test("returns null for a closed picker", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

test("builds an upload part with the type that Android requires", () => {
  expect(documentPicker.createUploadPart(FILE)).toEqual({
    name: "cartera.csv",
    uri: "file:///cache/DocumentPicker/1.csv",
    type: "application/octet-stream",
  });
});
