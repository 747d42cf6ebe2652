import { createHash } from 'node:crypto';

import { PDFDict, PDFRef } from 'pdf-lib';

import { MAX_DECODED_STREAM_BYTES } from '@/core/limits';
import { DamagedPdfError } from '@/core/pdf/pdfErrors';
import { Task } from '@/core/Task';
import { deflateText, formatStream, toText } from '@/test/fixtures/pdfBuilder';
import { assembleBook } from '@/test/fixtures/pdfObjects';
import { inspectFile } from '@/test/support/pdfEngine';

jest.mock('@/core/limits', () => ({
  ...jest.requireActual('@/core/limits'),
  MAX_DECODED_STREAM_BYTES: 2_000_000,
}));

async function readStream(stream, objects = {}) {
  const { reader } = await inspectFile(assembleBook({ 20: stream, ...objects }));
  return toText(await reader.readStreamData(reader.resolve(PDFRef.of(20)), new Task()));
}

describe('resolve', () => {
  it('ends an unterminated string before the next object', async () => {
    const { reader } = await inspectFile(assembleBook({ 20: '(Text', 21: '(Next \\(object))' }));

    expect(reader.resolve(PDFRef.of(20)).toString()).toBe('(Text)');
  });

  it.each([
    ['a reference to itself', '20 0 R'],
    ['arrays nested deeper than the call stack', '['.repeat(50_000) + ']'.repeat(50_000)],
  ])('returns undefined for %s', async (_description, body) => {
    const { reader } = await inspectFile(assembleBook({ 20: body, 21: '(Next \\(object))' }));

    expect(reader.resolve(PDFRef.of(20))).toBeUndefined();
  });
});

describe('getObjectStream', () => {
  it('takes no member for a stream', async () => {
    const file = assembleBook({ 20: '<</Length 1>>stream\nA' }, { xrefForm: 'stream' });
    const { reader } = await inspectFile(file);

    expect(reader.resolve(PDFRef.of(20))).toBeInstanceOf(PDFDict);
  });

  it('rejects a small file whose object streams together exceed the limit', async () => {
    const data = deflateText(' '.repeat(MAX_DECODED_STREAM_BYTES));
    const stream = formatStream('/Type/ObjStm/N 0/First 0/Filter/FlateDecode', data);

    await expect(inspectFile(assembleBook({ 20: stream, 21: stream }))).rejects.toThrow('2 MB');
  });
});

describe('readStreamData', () => {
  it('reads an indirect /Length past an endstream keyword in the data', async () => {
    expect(await readStream(formatStream('', 'a endstream b', '21 0 R'), { 21: '13' })).toBe(
      'a endstream b',
    );
  });

  it.each(['2', '99999', '-5', '20 0 R'])(
    'reads up to endstream if /Length is %s',
    async (length) => {
      expect(
        await readStream(formatStream('/Filter/FlateDecode', deflateText('Text'), length)),
      ).toBe('Text');
    },
  );

  it('applies several filters in order', async () => {
    const data = `${Buffer.from(deflateText('Text'), 'latin1').toString('hex')}>`;

    expect(await readStream(formatStream('/Filter[/ASCIIHexDecode/FlateDecode]', data))).toBe(
      'Text',
    );
  });

  it.each([32_767, 32_768, 65_536, 200_000])('inflates %d bytes in steps', async (outputLength) => {
    const text = createHash('shake256', { outputLength }).digest('hex').slice(outputLength);

    expect(await readStream(formatStream('/Filter/FlateDecode', deflateText(text)))).toBe(text);
  });

  it('ignores a missing checksum', async () => {
    expect(
      await readStream(formatStream('/Filter/FlateDecode', deflateText('Text').slice(0, -4))),
    ).toBe('Text');
  });

  it('reports an unknown filter as damage', async () => {
    await expect(readStream(formatStream('/Filter/Unknown', 'Text'))).rejects.toThrow(
      DamagedPdfError,
    );
  });

  it('names the limit when the decoded data is too large', async () => {
    const data = deflateText(' '.repeat(MAX_DECODED_STREAM_BYTES + 1));

    await expect(readStream(formatStream('/Filter/FlateDecode', data))).rejects.toThrow('2 MB');
  });
});
