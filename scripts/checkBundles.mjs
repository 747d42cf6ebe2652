// Exports the Android and iOS production bundles and checks which modules they contain,
// and which of them a launch evaluates.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { exportAndroidScript, launchScript } from './launch/launchScript.mjs';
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

const DEFERRED_PATHS = [
  /\/node_modules\/(pdf-lib|@pdf-lib|pako|papaparse)\//,
  /\/zod\/.*\/locales\/(?!en\.)/,
  /^\/core\/(pdf|detection|outlineText)\//,
  /^\/features\/(export|outlineImport|validation)\//,
];
const scriptPath = exportAndroidScript();

for (const scenarioName of ['library', 'editor']) {
  test(`a launch into the ${scenarioName} evaluates no PDF code and no later screen`, () => {
    const { evaluatedPaths } = launchScript(scriptPath, scenarioName);

    assert.ok(evaluatedPaths.includes(`/features/${scenarioName}/index.ts`));
    assert.deepEqual(
      evaluatedPaths.filter((path) => DEFERRED_PATHS.some((pattern) => pattern.test(path))),
      [],
    );
  });
}
