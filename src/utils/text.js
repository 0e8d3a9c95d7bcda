/** Lowercases `text` and removes accents and repeated whitespace, for comparison. */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(name) {
  return name.split(" ")[0];
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => (Array.from(word)[0] ?? "").toUpperCase()).join("");
}

/** Joins the non-empty `parts` of a caption: "Casa · 3 amb. · 72 m²". */
export function joinParts(parts, separator = " · ") {
  return parts.filter(Boolean).join(separator);
}
