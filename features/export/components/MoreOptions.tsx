import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Card } from '@/components/layout/Card';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { ExportOptions } from '@/core/outline/types';

import { SwitchRow } from './SwitchRow';

interface MoreOptionsProps {
  options: ExportOptions;
  onChange: (patch: Partial<ExportOptions>) => void;
  /** The user has expanded the options, and they have been laid out. */
  onExpanded: () => void;
}

export function MoreOptions({ options, onChange, onExpanded }: MoreOptionsProps): ReactElement {
  // A remembered option that changes the export is never out of sight.
  const [isExpanded, setIsExpanded] = useState(
    options.showsOutlineOnOpen || options.addsPageNumbers,
  );
  const [wasToggled, setWasToggled] = useState(false);

  function handleToggle(): void {
    setIsExpanded(!isExpanded);
    setWasToggled(true);
  }

  return (
    <Card style={styles.card}>
      <SpringPressable
        isRow
        aria-label="More options"
        aria-expanded={isExpanded}
        onPress={handleToggle}
        style={styles.header}
      >
        <AppText variant="bodyStrong">More options</AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textSecondary" />
      </SpringPressable>
      {isExpanded && (
        <View onLayout={wasToggled ? onExpanded : undefined}>
          <SwitchRow
            label="Show the bookmarks when the PDF opens"
            description="Asks the reader’s app to open its bookmarks panel."
            isOn={options.showsOutlineOnOpen}
            onChange={(showsOutlineOnOpen) => onChange({ showsOutlineOnOpen })}
          />
          <SwitchRow
            label="Add page numbers to titles"
            description="For example “Introduction (p. 12)”, in the PDF only."
            isOn={options.addsPageNumbers}
            onChange={(addsPageNumbers) => onChange({ addsPageNumbers })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
  },
});
