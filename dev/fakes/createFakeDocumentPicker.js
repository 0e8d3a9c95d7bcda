/** Picks the file of the last `setFile` call; before one, the picker is cancelled. */
export function createFakeDocumentPicker() {
  const filesByUri = new Map();
  let nextFile = null;

  return {
    /** `content` is text, bytes or a Blob. */
    setFile(name, content) {
      const file = new File([content], name);
      nextFile = { name, size: file.size, uri: `file:///cache/${filesByUri.size}` };
      filesByUri.set(nextFile.uri, file);
    },
    pickFile: async () => nextFile,
    createUploadPart: ({ uri }) => filesByUri.get(uri),
  };
}
