/** Copies nested plain objects and arrays, passing every other value through `convert(value, key)`. */
export function mapLeaves(value, convert, key = '') {
  if (Array.isArray(value)) return value.map((entry) => mapLeaves(entry, convert));
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return convert(value, key);
  // Every field of every document passes here, so no pairs are made on the way.
  const copy = { ...value };
  for (const name of Object.keys(copy)) copy[name] = mapLeaves(copy[name], convert, name);
  return copy;
}
