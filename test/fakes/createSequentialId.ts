let idCount = 0;

/** Returns an ID that is unique within the test file, also across simulated relaunches. */
export function createSequentialId() {
  idCount += 1;
  return `id-${idCount}`;
}
