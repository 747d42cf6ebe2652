import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { PageStepper } from '@/components/fields/PageStepper';
import { useOpenDraft } from '@/hooks/useEditorStore';

import { useReviewStore } from '../hooks/useReviewStore';
import type { ReviewRow } from '../listReviewRows';

/** The entry's page stepper, and a button that accepts the guessed page or returns to it. */
export function AnchorControls({ row }: { row: ReviewRow }): ReactElement {
  const { pageCount } = useOpenDraft();
  const setAnchor = useReviewStore((state) => state.setAnchor);
  const removeAnchor = useReviewStore((state) => state.removeAnchor);
  const { entryIndex, flag } = row;
  const { pageNumber, basis } = row.entry;
  const canAccept = pageNumber !== null && (flag === 'unknownOffset' || flag === 'unconfirmed');

  return (
    <View style={styles.row}>
      <View style={styles.stepper}>
        <PageStepper
          value={pageNumber}
          pageCount={pageCount}
          onChange={(newPageNumber) => setAnchor(entryIndex, newPageNumber)}
        />
      </View>
      {canAccept ? (
        <IconButton
          icon="check"
          label="This page is right"
          color="primary"
          onPress={() => setAnchor(entryIndex, pageNumber)}
        />
      ) : (
        <IconButton
          icon="undo"
          label="Reset page"
          disabled={basis !== 'anchor'}
          onPress={() => removeAnchor(entryIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  stepper: { flex: 1 },
});
