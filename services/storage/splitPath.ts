/** Splits "a/b/c.json" into "a/b/" and "c.json". `prefix` is "" for a path in the storage root. */
export function splitPath(path: string): { prefix: string; name: string } {
  const nameIndex = path.lastIndexOf('/') + 1;
  return { prefix: path.slice(0, nameIndex), name: path.slice(nameIndex) };
}
