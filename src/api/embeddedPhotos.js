import { useDataRuntime } from "../offline/DataContext";
import { useServices } from "../services/ServicesContext";

// String.fromCharCode takes its bytes as arguments, whose number is limited.
const CHUNK_SIZE = 8192;

function encodeBase64(buffer) {
  const bytes = new Uint8Array(buffer);
  let binary = "";
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE));
  }
  return btoa(binary);
}

/**
 * Returns `embedPhoto(urls)`, which resolves with a data URI for the first of `urls` that is on
 * the phone or can be downloaded, or with null. The print view cannot send the access token.
 */
export function useEmbedPhoto() {
  const { api } = useDataRuntime();
  const { photos } = useServices();

  async function readBase64(url) {
    const stored = await photos.readStoredBase64(url);
    return stored ?? encodeBase64(await api.send({ url, responseType: "arraybuffer" }));
  }

  return async function embedPhoto(urls) {
    for (const url of urls) {
      const [result] = await Promise.allSettled([readBase64(url)]);
      if (result.status === "fulfilled") return `data:image/jpeg;base64,${result.value}`;
    }
    return null;
  };
}
