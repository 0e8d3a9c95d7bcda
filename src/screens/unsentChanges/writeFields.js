/** The translation key that labels the field at a dotted `path`, such as "interests.0.maxPrice". */
export function getFieldLabelKey(path) {
  return `writeFields.${path
    .replace(/\.\d+$/, "")
    .split(".")
    .at(-1)}`;
}

function flattenValues(node, path) {
  if (node === null) return [];
  if (typeof node !== "object") return [{ path, value: node }];
  return Object.entries(node).flatMap(([key, child]) =>
    flattenValues(child, path ? `${path}.${key}` : key),
  );
}

/**
 * The values of an entry's body that the user may correct, as `{ path, value, label }`. A field is
 * editable when it has a label under `writeFields`, which leaves out ids and enumerations.
 */
export function getEditableFields(entry, i18n) {
  return flattenValues(entry.body ?? {})
    .filter(({ path }) => i18n.exists(getFieldLabelKey(path)))
    .map((field) => ({ ...field, label: i18n.t(getFieldLabelKey(field.path)) }));
}
