const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** An inline require is a function call at each use of an import, which would slow their loops. */
const HOT_DIRECTORIES = ['core', 'node_modules/pdf-lib', 'node_modules/pako'];

function listPaths(directory) {
  const relativePaths = readdirSync(join(__dirname, directory), { recursive: true });
  return relativePaths.map((relativePath) => join(__dirname, directory, relativePath));
}

const blockList = Object.fromEntries(
  HOT_DIRECTORIES.flatMap(listPaths).map((path) => [path, true]),
);
const config = getDefaultConfig(__dirname);

// A module is evaluated when one of its exports is first used, not when it is imported. The other
// screens, the PDF engine and detection therefore cost nothing at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
