// Exports the Android and iOS production bundles and checks which modules they contain.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from './runExpo.mjs';

const outputDirectory = createTemporaryDirectory();

// Compiling to bytecode finds syntax that Hermes rejects, but its compiler has no Linux Arm build.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(REPOSITORY_ROOT, [
  'export',
  ...bytecodeArgs,
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(join(outputDirectory, relativePath), 'utf8'));
}

/** Returns paths such as "/app/App.tsx". */
function listModulePaths(platform) {
  const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  return readOutputJson(`${bundlePath}.map`).sources;
}

for (const platform of ['android', 'ios']) {
  const modulePaths = listModulePaths(platform);

  test(`the ${platform} bundle contains the device services`, () => {
    assert.ok(modulePaths.includes('/services/device/createDeviceServices.ts'));
  });

  test(`the ${platform} bundle contains nothing from dev/, test/ or scripts/`, () => {
    assert.deepEqual(
      modulePaths.filter((path) => /^\/(dev|test|scripts)\//.test(path)),
      [],
    );
  });
}
