// Usage: npm run test:mutation [-- INPUT_COUNT [SEED]]. Jest runs the same check on fewer inputs.

import { checkMutatedPdfs } from '@/test/support/pdfMutation';

const inputCount = Number(process.argv[2] ?? 100_000);
const seed = Number(process.argv[3] ?? 1);

// pdf-lib logs a warning for each oversized number.
console.warn = () => undefined;

void checkMutatedPdfs(seed, inputCount).then(({ acceptedCount }) => {
  const rejectedCount = inputCount - acceptedCount;
  console.log(
    `Seed ${seed}: ${acceptedCount} inputs exported, ${rejectedCount} rejected, no failure`,
  );
});
