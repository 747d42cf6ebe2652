// Usage: node scripts/launch/runLaunch.mjs BUNDLE.js library|editor
// Runs an Android production bundle until it renders its first screen. Prints the CPU times and the
// evaluated modules as JSON. The source map must be beside the bundle.

import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { setImmediate as waitForNextTick } from 'node:timers/promises';
import { Script } from 'node:vm';

import { installNativeStubs } from './installNativeStubs.mjs';

const SCENARIOS = {
  library: { storageDirectory: 'build/missing-storage', expectedText: 'No documents yet' },
  editor: { storageDirectory: 'test/fixtures/storageFormat1', expectedText: 'Outdent' },
};
const MAX_TICK_COUNT = 1000;

function getCpuMs() {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Wraps Metro's `__d`. Returns the time in module factories, and a flag for each one that ran. */
function trackModuleEvaluation() {
  const evaluation = { flags: [], cpuMs: 0 };
  let depth = 0;
  let defineModule;
  function defineTrackedModule(factory, ...moduleArgs) {
    const moduleIndex = evaluation.flags.push(false) - 1;
    defineModule(
      (...factoryArgs) => {
        evaluation.flags[moduleIndex] = true;
        const startMs = depth === 0 ? getCpuMs() : 0;
        depth += 1;
        try {
          factory(...factoryArgs);
        } finally {
          depth -= 1;
          if (depth === 0) evaluation.cpuMs += getCpuMs() - startMs;
        }
      },
      ...moduleArgs,
    );
  }
  Object.defineProperty(globalThis, '__d', {
    get: () => defineTrackedModule,
    set: (value) => (defineModule = value),
  });
  return evaluation;
}

/** Returns each module's path, in bundle order. JSON modules and assets have none. */
function listModulePaths(code, sourceMap) {
  return code.split('\n').flatMap((line, lineIndex) => {
    if (!line.startsWith('__d(')) return [];
    const factoryEnd = line.lastIndexOf('}');
    const { generatedLine, originalSource } = sourceMap.findEntry(lineIndex, factoryEnd);
    return generatedLine === lineIndex ? originalSource : undefined;
  });
}

/** Returns the CPU time in milliseconds. */
async function renderFirstScreen(script, { storageDirectory, expectedText }) {
  const texts = new Set();
  installNativeStubs(storageDirectory, (text) => texts.add(text));
  // Collects the compiler's garbage, which a phone's precompiled bytecode does not have.
  globalThis.gc?.();
  const startMs = getCpuMs();
  script.runInThisContext({ displayErrors: false });
  globalThis.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  for (let tickCount = 0; !texts.has(expectedText); tickCount += 1) {
    if (tickCount === MAX_TICK_COUNT) throw new Error(`The app did not render "${expectedText}"`);
    await waitForNextTick();
  }
  return getCpuMs() - startMs;
}

const [bundlePath, scenarioName] = process.argv.slice(2);
const code = readFileSync(bundlePath, 'utf8');
const evaluation = trackModuleEvaluation();
const script = new Script(code, { filename: 'bundle' });
const totalMs = await renderFirstScreen(script, SCENARIOS[scenarioName]);

const sourceMap = new SourceMap(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
const evaluatedPaths = listModulePaths(code, sourceMap).filter(
  (path, moduleIndex) => path !== undefined && evaluation.flags[moduleIndex],
);
const result = { totalMs, evaluationMs: evaluation.cpuMs, evaluatedPaths };
// The app's timers would keep the process alive.
process.stdout.write(JSON.stringify(result), () => process.exit());
