import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Sheet } from '@/components/modals/Sheet';
import { createRange } from '@/core/collections';
import { MAX_OUTLINE_LEVEL } from '@/core/limits';

import { useReviewActions } from '../../hooks/useReviewActions';

interface LevelsChipProps {
  /** Includes the levels that `maxLevel` hides. */
  levelCount: number;
  maxLevel: number | null;
}

/** Shows the level limit, and opens a sheet to change it. A flat outline needs neither. */
export function LevelsChip({ levelCount, maxLevel }: LevelsChipProps): ReactElement | null {
  const { addCorrection } = useReviewActions();
  const [isOpen, setIsOpen] = useState(false);
  if (levelCount === 1) return null;

  const limits = [...createRange(1, Math.min(levelCount - 1, MAX_OUTLINE_LEVEL)), null];
  const activeLimit = limits.includes(maxLevel) ? maxLevel : null;

  function handleChoose(level: number | null): void {
    addCorrection({ kind: 'maxLevel', level });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={describeLimit(activeLimit)}
        aria-label={`Levels: ${describeLimit(activeLimit)}`}
        trailingIcon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="How many levels?" onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {limits.map((limit) => (
            <ChoiceRow
              key={String(limit)}
              role="radio"
              label={describeLimit(limit)}
              isChecked={limit === activeLimit}
              onPress={() => handleChoose(limit)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

function describeLimit(limit: number | null): string {
  if (limit === null) return 'All levels';
  return limit === 1 ? 'Level 1' : `Levels 1–${limit}`;
}
