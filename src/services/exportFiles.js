import { File, Paths } from "expo-file-system";

const MAX_BASE_NAME_LENGTH = 80;
// Path separators, characters that Android's storage rejects, and URI delimiters.
const UNSAFE_CHARACTERS = /[\u0000-\u001f/\\:*?"<>|#%[\]]+/g;

/**
 * Returns the cache location for a file that is handed to another app, which displays `name`.
 * `name` may contain user text, such as an address.
 */
export function getExportFile(name) {
  const [, baseName, extension = ""] = name
    .replace(UNSAFE_CHARACTERS, "-")
    .match(/^(.*?)(\.\w+)?$/s);
  return new File(Paths.cache, baseName.slice(0, MAX_BASE_NAME_LENGTH) + extension);
}
