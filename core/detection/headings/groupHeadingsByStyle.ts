import type { Task } from '../../Task';
import { appendToGroup, forEachInSlices, getFraction, groupBy } from '../../collections';
import { type BodyStyle, compareSizes, isLargerThanBody } from '../pages/findBodyStyle';
import { compareProminence } from './compareProminence';
import type { Heading, StyleGroup } from './types';

/** Below this fraction, titles are in capitals or centred by chance, as acronyms or full lines. */
const MIN_SHARED_TRAIT_FRACTION = 0.75;

/** Returns the groups from the most to the least prominent style. */
export async function groupHeadingsByStyle(
  headings: readonly Heading[],
  body: BodyStyle,
  task: Task,
): Promise<StyleGroup[]> {
  const commonSizes = findCommonSizes(headings, body);
  const getCommonSize = (heading: Heading): number => commonSizes.get(getRoundedSize(heading)) ?? 0;
  const headingsByStyle = new Map<string, Heading[]>();
  await forEachInSlices(headings, task, (heading) => {
    appendToGroup(headingsByStyle, getStyleKey(heading, getCommonSize(heading), body), heading);
  });

  const groups: StyleGroup[] = [];
  await forEachInSlices([...headingsByStyle.values()], task, (members) => {
    const [first] = members;
    if (!first) return;
    const isShared = (trait: 'isUpperCase' | 'isCentered'): boolean =>
      getFraction(members, ({ style }) => style[trait]) >= MIN_SHARED_TRAIT_FRACTION;
    const style = {
      ...first.style,
      fontSize: getCommonSize(first),
      isUpperCase: isShared('isUpperCase'),
      isCentered: isShared('isCentered'),
    };
    groups.push({ style, headings: members });
  });
  return groups.sort((first, second) => compareProminence(second.style, first.style, body));
}

/** At the body size, one font serves headings, defined terms and table heads; position parts them. */
function getStyleKey({ style, left }: Heading, fontSize: number, body: BodyStyle): string {
  const fontKey = `${style.fontName} ${fontSize} ${String(style.isBold)}`;
  if (isLargerThanBody({ fontSize }, body)) return fontKey;
  return `${fontKey} ${String(style.isUpperCase)} ${style.isCentered ? 'centered' : Math.round(left / fontSize)}`;
}

function getRoundedSize({ style }: Heading): number {
  return Math.round(style.fontSize * 10) / 10;
}

/** Maps each font size to the most frequent size that counts as equal to it. */
function findCommonSizes(headings: readonly Heading[], body: BodyStyle): Map<number, number> {
  const sizesByFrequency = [...groupBy(headings, getRoundedSize)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([size]) => size);
  const distinctSizes = [body.fontSize];
  const commonSizes = new Map<number, number>();
  for (const size of sizesByFrequency) {
    const commonSize = distinctSizes.find((other) => compareSizes(size, other, body) === 0);
    if (commonSize === undefined) distinctSizes.push(size);
    commonSizes.set(size, commonSize ?? size);
  }
  return commonSizes;
}
