/** The numbers of the objects that an object refers to, by its own number. */
export type ReferenceGraph = ReadonlyMap<number, readonly number[]>;

/** Returns `startNumbers` and the objects that they refer to, directly or not. */
export function listReachableNumbers(
  graph: ReferenceGraph,
  startNumbers: Iterable<number>,
): Set<number> {
  const reachableNumbers = new Set(startNumbers);
  // Iterating a set also visits the elements that are added meanwhile.
  for (const objectNumber of reachableNumbers) {
    for (const targetNumber of graph.get(objectNumber) ?? []) reachableNumbers.add(targetNumber);
  }
  return reachableNumbers;
}
