/** Returns the entries of `values` that differ, as JSON, from those of `original`. */
export function pickChanges(original, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key]),
    ),
  );
}

/** Returns an object with the keys of `object` and `mapValue(value)` for each of its values. */
export function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}
