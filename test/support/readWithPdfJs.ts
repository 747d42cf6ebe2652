import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64_000_000;

/** Reads the outline with an independent reader. pdf.js is ESM only, so it runs in a child process. */
export function readOutlineWithPdfJs(
  bytes: Uint8Array,
): { level: number; title: string; pageNumber: number | null }[] {
  const output = execFileSync(process.execPath, [require.resolve('./readWithPdfJsProcess.mjs')], {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  // pdf.js can print warnings about optional packages before the result.
  return JSON.parse(output.slice(output.trimEnd().lastIndexOf('\n') + 1));
}
