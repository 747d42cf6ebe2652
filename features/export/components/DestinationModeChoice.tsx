import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/constants/theme';
import type { DestinationMode } from '@/core/outline/types';

import { Section } from './Section';

const OPTIONS: { mode: DestinationMode; label: string }[] = [
  { mode: 'fitPage', label: 'Whole page' },
  { mode: 'keepZoom', label: 'At the heading, keeping the reader’s zoom' },
];

interface DestinationModeChoiceProps {
  value: DestinationMode;
  onChange: (mode: DestinationMode) => void;
}

export function DestinationModeChoice({
  value,
  onChange,
}: DestinationModeChoiceProps): ReactElement {
  return (
    <Section heading="Bookmarks open">
      <Card role="radiogroup" style={styles.card}>
        {OPTIONS.map(({ mode, label }) => (
          <ChoiceRow
            key={mode}
            role="radio"
            label={label}
            isChecked={mode === value}
            onPress={() => onChange(mode)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
});
