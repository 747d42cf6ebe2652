import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

import { createFakeStorage } from '@/test/fakes/createFakeStorage';

/** Returns a fake storage with the files of a directory in test/fixtures. */
export function loadStorageFixture(name) {
  const rootDirectory = join(__dirname, '../../fixtures', name);
  const storage = createFakeStorage();
  for (const relativePath of readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })) {
    const path = join(rootDirectory, relativePath);
    if (statSync(path).isFile()) {
      storage.writeFile(relativePath.replaceAll(sep, '/'), readFileSync(path));
    }
  }
  return storage;
}

function cloneStorage(source) {
  const storage = createFakeStorage();
  for (const path of source.listFiles()) storage.writeFile(path, source.readFile(path));
  return storage;
}

/** Lists every directory, and every file with a hash of its content. */
export function describeContent(storage) {
  const directories = [...storage.listDirectory('drafts'), ...storage.listDirectory('exports')];
  const files = storage
    .listFiles()
    .map((path) => `${path} ${createHash('sha1').update(storage.readFile(path)).digest('hex')}`);
  return [...directories.sort(), ...files].join('\n');
}

/** Returns a function that maps a storage to "old" or "new", or to its content if it is neither. */
export async function createStateClassifier(initialStorage, operation) {
  const completedStorage = cloneStorage(initialStorage);
  await operation(completedStorage);
  const stateNames = new Map([
    [describeContent(initialStorage), 'old'],
    [describeContent(completedStorage), 'new'],
  ]);
  return (storage) => stateNames.get(describeContent(storage)) ?? describeContent(storage);
}

/** Returns one result per step, and a last one for the run that the fault did not reach. */
export async function runWithFaultAtEveryStep(startStorage, operation, fault) {
  const results = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const storage = cloneStorage(startStorage);
    storage.injectFault(fault, stepIndex);
    let outcome = 'success';
    try {
      await operation(storage);
    } catch {
      outcome = 'failure';
    }
    storage.clearFault();
    results.push({ storage, outcome });
    if (storage.getStepCount() <= stepIndex) return results;
  }
}
