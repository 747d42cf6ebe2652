import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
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
