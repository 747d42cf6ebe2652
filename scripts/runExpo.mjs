import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_ROOT = fileURLToPath(new URL('..', import.meta.url));

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo CLI without network access. Throws if it fails. */
export function runExpo(projectDirectory, args) {
  execFileSync('npx', ['--no', '--', 'expo', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'capitula-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
