// Runs the app's own import, export, parser and detection on a temporary storage directory.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { UserFacingError } from '@/core/errors';
import type { FileStorage } from '@/services/types';

import { runDetectCommand } from './detectCommand';
import { runEditCommand } from './editCommand';
import { runExplainCommand } from './explainCommand';
import { runExportCommand } from './exportCommand';
import { runImportCommand } from './importCommand';
import { runMapCommand } from './mapCommand';
import { createNodeFileStorage } from './nodeFileStorage';
import { runParseCommand } from './parseCommand';

interface Command {
  name: string;
  parameters: string[];
  run: (storage: FileStorage, args: string[], storageDirectory: string) => Promise<object>;
}

const COMMANDS: Command[] = [
  { name: 'import', parameters: ['FILE.pdf'], run: runImportCommand },
  {
    name: 'export',
    parameters: ['FILE.pdf', 'OUTLINE.json', 'OUTPUT_DIRECTORY'],
    run: runExportCommand,
  },
  { name: 'edit', parameters: ['FILE.pdf', 'EDITS.json', 'OUTPUT_DIRECTORY'], run: runEditCommand },
  { name: 'parse', parameters: ['FILE'], run: runParseCommand },
  { name: 'map', parameters: ['FILE.pdf', 'LIST', 'ANCHORS.json'], run: runMapCommand },
  { name: 'detect', parameters: ['FILE.pdf'], run: runDetectCommand },
  { name: 'detect', parameters: ['FILE.pdf', 'CORRECTIONS.json'], run: runDetectCommand },
  { name: 'detect --explain', parameters: ['FILE.pdf'], run: runExplainCommand },
];

async function runCommand(): Promise<object> {
  const { values, positionals } = parseArgs({
    options: { explain: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [verb = '', ...args] = positionals;
  const commandName = values.explain ? `${verb} --explain` : verb;
  const command = COMMANDS.find(
    ({ name, parameters }) => name === commandName && parameters.length === args.length,
  );
  if (command === undefined) {
    const usages = COMMANDS.map(({ name, parameters }) => [name, ...parameters].join(' '));
    throw new Error(`Usage: cli.cjs ${usages.join(' | ')}`);
  }
  const storageDirectory = mkdtempSync(join(tmpdir(), 'capitula-'));
  try {
    return await command.run(createNodeFileStorage(storageDirectory), args, storageDirectory);
  } finally {
    rmSync(storageDirectory, { recursive: true, force: true });
  }
}

function reportFailure(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.log(
    JSON.stringify({ error: error instanceof UserFacingError ? error.summary : message }),
  );
  if (error instanceof Error && error.cause !== undefined) console.error(error.cause);
  process.exitCode = 1;
}

runCommand().then((result) => console.log(JSON.stringify(result)), reportFailure);
