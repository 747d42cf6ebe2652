import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from '../runExpo.mjs';

/** As on a phone, the code is compiled before it starts, and then only interpreted. */
const NODE_OPTIONS = ['--jitless', '--no-lazy', '--single-threaded', '--expose-gc'];

/** Exports the Android production bundle as JavaScript, which Node can run. Returns its path. */
export function exportAndroidScript() {
  const outputDirectory = createTemporaryDirectory();
  const options = ['--platform', 'android', '--no-bytecode', '--source-maps'];
  runExpo(REPOSITORY_ROOT, ['export', ...options, '--output-dir', outputDirectory]);
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  return join(outputDirectory, fileMetadata.android.bundle);
}

/** Returns the output of runLaunch.mjs, from a new process. */
export function launchScript(scriptPath, scenarioName) {
  const args = [...NODE_OPTIONS, 'scripts/launch/runLaunch.mjs', scriptPath, scenarioName];
  const options = { cwd: REPOSITORY_ROOT, encoding: 'utf8', stdio: 'pipe' };
  return JSON.parse(execFileSync(process.execPath, args, options));
}
