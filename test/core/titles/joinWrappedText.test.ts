import { joinWrappedText } from '@/core/titles/joinWrappedText';

describe('joinWrappedText', () => {
  it.each([
    ['Tides of the', 'north', 'Tides of the north'],
    ['Coastal sedi-', 'ments', 'Coastal sediments'],
    ['The Anglo-', 'Dutch survey', 'The Anglo-Dutch survey'],
    ['A self-', 'righting boat', 'A self-righting boat'],
    ['Hulls under X-', 'rays', 'Hulls under X-rays'],
    ['Out-of-', 'date charts', 'Out-of-date charts'],
    ['Ebb-', 'and flood-tides', 'Ebb- and flood-tides'],
    ['潮汐と', '海流', '潮汐と海流'],
    ['', 'Tides', 'Tides'],
  ])('joins "%s" and "%s"', (first, second, expected) => {
    expect(joinWrappedText(first, second)).toBe(expected);
  });
});
