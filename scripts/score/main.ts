// Usage: npm run score -- DIRECTORY [--corrections COUNT] [--save]

import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { UserFacingError } from '@/core/errors';
import { getPageNumber } from '@/core/outline/bookmark';
import { detectWithActions } from '@/dev/cli/detectCommand';
import { importPdfFile } from '@/dev/cli/importCommand';
import { createNodeFileStorage } from '@/dev/cli/nodeFileStorage';
import { readJsonArgument } from '@/dev/cli/readJsonArgument';
import { scanDraft } from '@/services/proposals/proposeFromHeadings';

import type { Score } from './scoreOutline';
import { simulateCorrections } from './simulateCorrections';

const referenceSchema = z.object({
  outline: z.array(z.object({ level: z.int(), title: z.string(), pageNumber: z.int().nullable() })),
});
const savedRunSchema = z.record(z.string(), z.object({ f1: z.number(), nesting: z.number() }));

/** The reference is `NAME.expected.json` beside the PDF, or else the PDF's own bookmarks. */
async function scoreDocument(pdfPath: string, correctionCount: number): Promise<Score> {
  const storageDirectory = mkdtempSync(join(tmpdir(), 'capitula-score-'));
  try {
    const storage = createNodeFileStorage(storageDirectory);
    const { draft, originalOutline } = await importPdfFile(storage, pdfPath);
    const referencePath = pdfPath.replace(/\.pdf$/i, '.expected.json');
    const expected = existsSync(referencePath)
      ? readJsonArgument(referencePath, referenceSchema).outline
      : originalOutline.entries.map((entry) => ({ ...entry, pageNumber: getPageNumber(entry) }));
    if (expected.length === 0) throw new UserFacingError('No bookmarks and no reference file', '');
    const scan = await scanDraft(storage, draft, {});
    return await simulateCorrections(
      (actions) => detectWithActions(scan, actions),
      expected,
      correctionCount,
    );
  } finally {
    rmSync(storageDirectory, { recursive: true });
  }
}

function formatRow(name: string, score: Score, savedScore: Score | undefined): string {
  const cells = (['f1', 'nesting'] as const).map((key) => {
    const change = savedScore ? Number((score[key] - savedScore[key]).toFixed(3)) : 0;
    const changeText = change === 0 ? '' : ` (${change > 0 ? '+' : ''}${change.toFixed(3)})`;
    return (score[key].toFixed(3) + changeText).padEnd(16);
  });
  return `${cells.join('')}${name}`;
}

function getMeanScore(scores: readonly Score[]): Score {
  const getMean = (key: keyof Score): number =>
    scores.reduce((sum, score) => sum + score[key], 0) / scores.length;
  return { f1: getMean('f1'), nesting: getMean('nesting') };
}

async function scoreDirectory(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { corrections: { type: 'string', default: '0' }, save: { type: 'boolean' } },
  });
  const [directory] = positionals;
  const correctionCount = Number(values.corrections);
  if (directory === undefined || !Number.isInteger(correctionCount)) {
    throw new Error('Usage: npm run score -- DIRECTORY [--corrections COUNT] [--save]');
  }
  const savedRunPath = join(__dirname, `score-${correctionCount}.json`);
  const savedRun = existsSync(savedRunPath) ? readJsonArgument(savedRunPath, savedRunSchema) : {};

  const scoresByPath = new Map<string, Score>();
  console.log(`${'F1'.padEnd(16)}${'Nesting'.padEnd(16)}Document`);
  for (const fileName of readdirSync(directory).filter((name) => /\.pdf$/i.test(name))) {
    const pdfPath = resolve(directory, fileName);
    try {
      const score = await scoreDocument(pdfPath, correctionCount);
      scoresByPath.set(pdfPath, score);
      console.log(formatRow(fileName, score, savedRun[pdfPath]));
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      console.log(`Skipped ${fileName}: ${error.summary}`);
    }
  }
  if (scoresByPath.size === 0) throw new Error(`"${directory}" has no PDF that can be scored`);

  const savedScores = [...scoresByPath].map(([pdfPath, score]) => savedRun[pdfPath] ?? score);
  console.log(
    formatRow(
      `Mean of ${scoresByPath.size}`,
      getMeanScore([...scoresByPath.values()]),
      getMeanScore(savedScores),
    ),
  );
  if (values.save) {
    writeFileSync(
      savedRunPath,
      JSON.stringify({ ...savedRun, ...Object.fromEntries(scoresByPath) }),
    );
  }
}

void scoreDirectory();
