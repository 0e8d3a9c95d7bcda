import { getDocumentAsync } from "expo-document-picker";

export const documentPicker = {
  /** Resolves to `{name, size, uri}`, or to null if the user closes the picker. */
  async pickFile() {
    // No type filter: Android's providers give CSV files many different MIME types.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, size, uri }] = result.assets;
    return { name, size, uri };
  },

  /** React Native's FormData streams a part of this shape from disk. */
  createUploadPart: ({ name, uri }) => ({ name, uri, type: "application/octet-stream" }),
};
