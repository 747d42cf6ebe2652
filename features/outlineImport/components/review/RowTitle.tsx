import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { WrappingField } from '@/components/fields/WrappingField';
import { MIN_TARGET_SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import type { ProposalEntry } from '@/core/proposal/types';
import { formatTitle } from '@/utils/formatText';

import { useReviewActions } from '../../hooks/useReviewActions';

/** The selected row's title, which the pencil turns into a field. */
export function RowTitle({ entry }: { entry: ProposalEntry }): ReactElement {
  const { addCorrection } = useReviewActions();
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return (
      <WrappingField
        label="Title"
        value={entry.title}
        onChangeText={(title) => addCorrection({ kind: 'setTitle', order: entry.order, title })}
        onSubmitEditing={() => setIsEditing(false)}
        onBlur={() => setIsEditing(false)}
        autoFocus
        style={styles.field}
      />
    );
  }
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="bodyBold" numberOfLines={2} style={styles.title}>
        {formatTitle(normalizeTitle(entry.title))}
      </AppText>
      <IconButton icon="edit" label="Edit title" iconSize={20} onPress={() => setIsEditing(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  field: {
    ...TYPOGRAPHY.body,
    minHeight: MIN_TARGET_SIZE,
    marginRight: SPACING.sm,
    marginVertical: SPACING.xs,
  },
});
