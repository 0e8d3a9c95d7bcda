export function findField(columnMapping, header) {
  return Object.keys(columnMapping).find((field) => columnMapping[field] === header) ?? null;
}

/**
 * Returns a mapping in which `header` has `field`, or no field if that is null. It names every
 * field, so that the server changes nothing else on its own.
 */
export function assignColumn({ fieldNames, columnMapping }, header, field) {
  const entries = fieldNames.map((name) => {
    if (name === field) return [name, header];
    return [name, columnMapping[name] === header ? null : (columnMapping[name] ?? null)];
  });
  return Object.fromEntries(entries);
}
