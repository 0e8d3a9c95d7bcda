/** Returns the `options` of a choice field, labelled by the translations under `keyPrefix`. */
export function buildOptions(t, keyPrefix, values) {
  return values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
}
