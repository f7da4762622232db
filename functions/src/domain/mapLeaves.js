/** Copies nested plain objects and arrays, passing every other value through `convert(value, key)`. */
export function mapLeaves(value, convert, key = '') {
  if (Array.isArray(value)) return value.map((entry) => mapLeaves(entry, convert));
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return convert(value, key);
  return Object.fromEntries(
    Object.entries(value).map(([name, entry]) => [name, mapLeaves(entry, convert, name)]),
  );
}
