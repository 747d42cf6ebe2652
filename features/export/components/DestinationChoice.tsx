import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/constants/theme';
import { getPagePosition } from '@/core/outline/bookmark';
import type { DestinationMode, ExportOptions } from '@/core/outline/types';
import { useEditorStore } from '@/hooks/useEditorStore';

import { Section } from './Section';

const MODES: { mode: DestinationMode; label: string }[] = [
  { mode: 'fitPage', label: 'Whole page' },
  { mode: 'keepZoom', label: 'At the heading, keeping the reader’s zoom' },
];
const ORIGINAL_DESCRIPTION_BY_MODE: Record<DestinationMode, string> = {
  fitPage: 'A bookmark with a new page shows the whole page.',
  keepZoom: 'A bookmark with a new page keeps the reader’s zoom.',
};

interface DestinationChoiceProps {
  options: ExportOptions;
  onChange: (patch: Partial<ExportOptions>) => void;
}

export function DestinationChoice({ options, onChange }: DestinationChoiceProps): ReactElement {
  const outline = useEditorStore((state) => state.outline);
  const hasOriginals = outline.some((node) => getPagePosition(node)?.originalEntries !== undefined);
  const isOriginalChosen = hasOriginals && options.keepsOriginalDestinations;

  function chooseMode(destinationMode: DestinationMode): void {
    // A choice that was not on offer is not declined: the original outline can be restored later.
    onChange(
      hasOriginals ? { destinationMode, keepsOriginalDestinations: false } : { destinationMode },
    );
  }

  return (
    <Section heading="How a bookmark shows its page">
      <Card role="radiogroup" style={styles.card}>
        {hasOriginals && (
          <ChoiceRow
            role="radio"
            label="As in the original PDF"
            description={ORIGINAL_DESCRIPTION_BY_MODE[options.destinationMode]}
            isChecked={isOriginalChosen}
            onPress={() => onChange({ keepsOriginalDestinations: true })}
          />
        )}
        {MODES.map(({ mode, label }) => (
          <ChoiceRow
            key={mode}
            role="radio"
            label={label}
            isChecked={!isOriginalChosen && mode === options.destinationMode}
            onPress={() => chooseMode(mode)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
});
