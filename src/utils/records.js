/** Returns `defaultValues` with each entry replaced by that of `record`, where it has a value. */
export function buildFormValues(defaultValues, record) {
  return Object.fromEntries(
    Object.entries(defaultValues).map(([name, value]) => [name, record?.[name] ?? value]),
  );
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
