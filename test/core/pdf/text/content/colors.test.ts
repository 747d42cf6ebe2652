import { formatTextObject, readLines } from '@/test/fixtures/textPdfObjects';

const RESOURCES = '/ColorSpace<</Spot[/Separation/Sky/DeviceCMYK<</C1[1 0 0 0]>>]>>';

describe('color', () => {
  it.each([
    ['', 0x000000],
    ['0.2 g', 0x333333],
    ['1 0 0.2 rg', 0xff0033],
    ['0 0 0 1 k', 0x000000],
    ['0 1 1 0 k', 0xff0000],
    ['/DeviceRGB cs 0 0 1 sc', 0x0000ff],
    ['/Spot cs 1 scn', 0x00ffff],
    ['/Spot cs 0.2 scn', 0xccffff],
    ['1 0 0 RG', 0x000000],
    ['q 1 0 0 rg Q', 0x000000],
    ['1 g 0 0 9 9 re f 0 g', 0x000000],
  ])('after "%s" is %i', async (operations, expected) => {
    const content = `${operations} ${formatTextObject('(Title) Tj')}`;

    expect(await readLines(content, { resources: RESOURCES })).toMatchObject([{ color: expected }]);
  });

  it('of a line is that of most of its characters', async () => {
    const lines = await readLines(
      formatTextObject('0 0 1 rg (Link) Tj 0 g ( and its sentence) Tj'),
    );

    expect(lines).toMatchObject([{ color: 0, spans: [{ color: 0x0000ff }, { color: 0 }] }]);
  });
});
