/** Returns the entries of `values` that differ from those of `original`. */
export function pickChanges(original, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => value !== original[key]),
  );
}
