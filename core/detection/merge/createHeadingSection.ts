import { normalizeTitle } from '../../outline/normalizeTitle';
import type { RatedHeading } from '../headings/types';
import type { Section } from './types';

export function createHeadingSection(
  { heading, confidence }: RatedHeading,
  level: number,
  isPreselected: boolean,
): Section {
  const { title, pageNumber, destinationTop, baseline } = heading;
  const entry = {
    level,
    title: normalizeTitle(title),
    pageNumber,
    destinationTop,
    printedPage: null,
    needsReview: confidence !== 'likely',
    isPreselected,
  };
  return { entry, baseline, heading };
}
