import { CancelledError } from '@/core/errors';
import { PdfReader } from '@/core/pdf/PdfReader';
import { Task } from '@/core/Task';
import { formatStream } from '@/test/fixtures/pdfBuilder';
import {
  buildContentPdf,
  formatStandardFont,
  formatTextObject,
  openText,
  readLines,
  readLineTexts,
} from '@/test/fixtures/textPdfObjects';

const TITLE = formatTextObject('(Title) Tj');

function defineXObject(entries, content) {
  return { xObjects: '/X 10 0 R', objects: { 10: formatStream(entries, content) } };
}

afterEach(() => jest.restoreAllMocks());

describe('content streams', () => {
  it('joins streams that split an operation', async () => {
    const objects = { 10: formatStream('', 'Tj ET') };

    const texts = await readLineTexts('BT /F 10 Tf 100 700 Td (Title)', {
      objects,
      pageEntries: '/Contents[4 0 R 10 0 R]',
    });

    expect(texts).toEqual(['Title']);
  });

  it('yields no lines for a stream that cannot be decoded', async () => {
    expect(await readLines('', { objects: { 4: formatStream('/Filter/Unknown', TITLE) } })).toEqual(
      [],
    );
  });

  it('skips an inline image whose data looks like operators', async () => {
    const image = 'BI /W 9 /H 1 ID (\x80 EI \x81\x82 BT /F 10 Tf 9 9 Td (Data) Tj (( \nEI\n';

    expect(await readLineTexts(image + TITLE)).toEqual(['Title']);
  });

  it('applies a transformation that follows a path', async () => {
    const lines = await readLines(`0 0 m 1 1 l 0 0 9 9 re W* n 1 0 0 1 50 0 cm ${TITLE}`);

    expect(lines).toMatchObject([{ left: 150 }]);
  });

  it('keeps the state stack balanced around a skipped shape', async () => {
    const shape = 'q 1 0 0 1 7 7 cm /Q gs 0 0 m 1 1 l S Q q 0 0 9 9 re f Q';

    const lines = await readLines(`q 1 0 0 1 0 50 cm ${shape} ${TITLE} Q ${TITLE}`);

    expect(lines).toMatchObject([{ baseline: 50 }, { baseline: 100 }]);
  });

  it('yields repeatedly within one long path', async () => {
    const task = new Task();
    const text = await openText(buildContentPdf(`0 0 m ${'1 1 l '.repeat(400_000)}`), task);
    jest.spyOn(task, 'isYieldDue').mockReturnValue(true);
    const yieldToEventLoop = jest.spyOn(task, 'yieldToEventLoop').mockResolvedValue();

    await text.readPageText(1);

    expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(8);
  });

  it('can be cancelled within a page', async () => {
    const controller = new AbortController();
    const task = new Task({ signal: controller.signal });
    const text = await openText(buildContentPdf(TITLE), task);
    jest.spyOn(task, 'isYieldDue').mockReturnValue(true);

    controller.abort();

    await expect(text.readPageText(1)).rejects.toThrow(CancelledError);
  });

  it('reports a storage failure instead of an empty page', async () => {
    const text = await openText(buildContentPdf(TITLE));
    jest.spyOn(PdfReader.prototype, 'readStreamData').mockRejectedValue(new Error('EIO'));

    await expect(text.readPageText(1)).rejects.toThrow('EIO');
  });
});

describe('XObjects', () => {
  const longPath = `0 0 m ${'1 1 l '.repeat(1000)}S `;

  it('does not read a large form that has no font', async () => {
    const readStreamData = jest.spyOn(PdfReader.prototype, 'readStreamData');

    await readLines('/X Do', defineXObject('/Subtype/Form/Resources<<>>', longPath));

    expect(readStreamData).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['its own fonts', `/Resources<</Font<</F${formatStandardFont('Helvetica')}>>>>`],
    ['the resources of its page', ''],
  ])('reads a large form with %s', async (_description, entries) => {
    const form = defineXObject(`/Subtype/Form${entries}`, longPath + TITLE);

    expect(await readLineTexts('/X Do', form)).toEqual(['Title']);
  });

  it('positions the text of a form by its /Matrix', async () => {
    const form = defineXObject('/Subtype/Form/Matrix[1 0 0 1 20 0]', TITLE);

    expect(await readLines('1 0 0 1 5 0 cm /X Do', form)).toMatchObject([{ left: 125 }]);
  });

  it("looks up fonts in the form's own resources", async () => {
    const resources = `/Resources<</Font<</F${formatStandardFont('Times-Roman')}>>>>`;
    const form = defineXObject(`/Subtype/Form${resources}/Matrix[1 0 0 1 0 50]`, TITLE);

    const lines = await readLines(`/X Do ${TITLE}`, form);

    expect(lines.map((line) => line.fontName)).toEqual(['Times-Roman', 'Helvetica']);
  });

  it('paints a form that paints itself only once', async () => {
    const form = defineXObject('/Subtype/Form/Matrix[1 0 0 1 0 -20]', `${TITLE} /X Do`);

    expect(await readLineTexts('/X Do', form)).toEqual(['Title']);
  });

  it('continues after forms that would be painted 10^15 times', async () => {
    const forms = Array.from({ length: 15 }, (_, index) => {
      const entries = `/Subtype/Form/Resources<</XObject<</X ${11 + index} 0 R>>>>`;
      return [10 + index, formatStream(entries, `BT ET ${'/X Do '.repeat(10)}`)];
    });

    const texts = await readLineTexts(`/X Do ${TITLE}`, {
      xObjects: '/X 10 0 R',
      objects: Object.fromEntries(forms),
    });

    expect(texts).toEqual(['Title']);
  });

  it.each([
    ['never reads the data of an image', '/Subtype/Image', 0],
    ['reads a form without text only once', '/Subtype/Form', 1],
  ])('%s', async (_name, entries, expectedReadCount) => {
    const readStreamData = jest.spyOn(PdfReader.prototype, 'readStreamData');

    await readLines('/X Do /X Do', defineXObject(entries, '0 0 9 9 re f'));

    const [, ...xObjectReads] = readStreamData.mock.calls;
    expect(xObjectReads).toHaveLength(expectedReadCount);
  });
});
