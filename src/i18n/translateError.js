/** Translates the `code` of an API error or of one of its `fields`. */
export function translateError(t, error) {
  return t([`errors.${error?.code}`, "errors.unknown"]);
}
