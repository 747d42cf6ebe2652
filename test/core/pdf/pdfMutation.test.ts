import { checkMutatedPdfs } from '@/test/support/pdfMutation';

describe('a mutated PDF', () => {
  it('is rejected, or is exported without harm to its content', async () => {
    const inputCount = 200;

    const { acceptedCount } = await checkMutatedPdfs(1, inputCount);

    expect(acceptedCount).toBeGreaterThan(inputCount / 2);
    expect(acceptedCount).toBeLessThan(inputCount);
  });
});
