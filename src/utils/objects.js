/** Returns the entries of `values` that differ, as JSON, from those of `original`. */
export function pickChanges(original, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key]),
    ),
  );
}
