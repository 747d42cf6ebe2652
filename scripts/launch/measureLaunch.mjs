// Usage: node scripts/launch/measureLaunch.mjs OUTPUT.json
// Writes the launch benchmark's figures for the Android production bundle, as `Measurement[]`.

import { statSync, writeFileSync } from 'node:fs';

import { exportAndroidScript, launchScript } from './launchScript.mjs';

const RUN_COUNT = 9;

const scriptPath = exportAndroidScript();

function measureScenario(scenarioName) {
  const runs = Array.from({ length: RUN_COUNT }, () => launchScript(scriptPath, scenarioName));
  const getMinimum = (key) => Math.min(...runs.map((run) => run[key]));
  const prefix = `Launch into the ${scenarioName}`;
  return [
    { name: `${prefix}, evaluated`, value: runs[0].evaluatedPaths.length, unit: 'modules' },
    { name: `${prefix}, module evaluation`, value: getMinimum('evaluationMs'), unit: 'ms' },
    { name: `${prefix}, with the first render`, value: getMinimum('totalMs'), unit: 'ms' },
  ];
}

const measurements = [
  ...measureScenario('library'),
  ...measureScenario('editor'),
  { name: 'Android bundle, as JavaScript', value: statSync(scriptPath).size / 1e6, unit: 'MB' },
];
writeFileSync(process.argv[2], JSON.stringify(measurements));
