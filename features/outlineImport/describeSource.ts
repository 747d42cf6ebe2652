import type { OutlineProposal } from '@/core/proposal/types';
import { formatCount, formatNumber } from '@/utils/formatText';

/** Returns Review's subtitle, which says where the rows come from. */
export function describeSource({ source, entries, skippedLines }: OutlineProposal): string {
  switch (source.kind) {
    case 'detection':
      return 'Found in the PDF';
    case 'list': {
      const origin = `From ${source.fileName ?? 'your list'}`;
      return skippedLines.length === 0
        ? origin
        : `${formatCount(skippedLines.length, 'line')} left out · ${origin}`;
    }
    case 'previousVersion': {
      const movedCount = entries.filter(({ guess }) => guess.basis === 'movedPage').length;
      return `${formatNumber(movedCount)} moved · New version`;
    }
  }
}
