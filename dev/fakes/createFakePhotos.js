const SAMPLE_PNG_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAAFUlEQVR42mM0LylmwAaYGHAAekgAAKk2ASpRG7u1AAAAAElFTkSuQmCC";

function decodeDataUri(uri) {
  const [header, base64] = uri.split(",");
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return new Blob([bytes], { type: header.slice("data:".length, header.indexOf(";")) });
}

/** Photos are data URIs. Set `status` to "denied" or "cancelled" to change the next result. */
export function createFakePhotos() {
  let photoCount = 0;

  async function pickPhoto() {
    if (photos.status !== "picked") return { status: photos.status, photos: [] };
    photoCount += 1;
    // The name parameter makes each URI unique, as file URIs are.
    const uri = `data:image/png;name=photo-${photoCount};base64,${SAMPLE_PNG_BASE64}`;
    return { status: "picked", photos: [{ uri }] };
  }

  const photos = {
    status: "picked",
    deletedUris: [],
    cacheClearCount: 0,
    pickFromLibrary: pickPhoto,
    pickLogo: pickPhoto,
    takeWithCamera: pickPhoto,
    resolveUri: (uri) => uri,
    createUploadPart: async (uri) => decodeDataUri(uri),
    readStoredBase64: async (url) => (url.startsWith("data:") ? url.split(",")[1] : null),
    deleteFile: async (uri) => void photos.deletedUris.push(uri),
    clearCache: async () => void (photos.cacheClearCount += 1),
  };
  return photos;
}
