import { foldText } from "./text";

/** Whether every word of `query` occurs in `texts`, ignoring case, accents and phone formatting. */
export function matchesSearchQuery(texts, query = "") {
  const normalizeText = (text) => foldText(text).replace(/[-().+#]/g, "");
  const searchedText = texts
    .filter((text) => text != null)
    .map((text) => normalizeText(String(text)).replace(/(\d)\s+(?=\d)/g, "$1"))
    .join(" ");
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
