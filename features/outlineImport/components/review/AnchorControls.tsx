import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { PageStepper } from '@/components/fields/PageStepper';
import type { ReviewFlag } from '@/core/pageMapping/findReviewFlags';
import type { ReviewRow } from '@/core/proposal/types';
import { useOpenDraft } from '@/hooks/useEditorStore';

import { useReviewActions } from '../../hooks/useReviewActions';

/** The flags that an anchor on the guessed page removes. */
const CONFIRMABLE_FLAGS: readonly (ReviewFlag | undefined)[] = [
  'unknownOffset',
  'offsetChanges',
  'unconfirmed',
  'unmatched',
];

interface AnchorControlsProps {
  row: ReviewRow;
  /** The setting of the row's anchor, which a change of its page keeps. */
  movesFoundRows: boolean;
}

/** The row's page stepper, and a button that accepts the guessed page or returns to it. */
export function AnchorControls({ row, movesFoundRows }: AnchorControlsProps): ReactElement {
  const { pageCount } = useOpenDraft();
  const { addCorrection } = useReviewActions();
  const { pageNumber, basis } = row.page;
  const { order } = row.entry;

  function setAnchor(newPageNumber: number): void {
    addCorrection({
      kind: 'setAnchor',
      order,
      anchor: { pageNumber: newPageNumber, movesFoundRows },
    });
  }

  function removeAnchor(): void {
    addCorrection({ kind: 'setAnchor', order, anchor: null });
  }

  return (
    <View style={styles.row}>
      <View style={styles.stepper}>
        <PageStepper
          value={pageNumber}
          pageCount={pageCount}
          onChange={setAnchor}
          onClear={removeAnchor}
        />
      </View>
      {pageNumber !== null && CONFIRMABLE_FLAGS.includes(row.flag) ? (
        <IconButton
          icon="check"
          label="This page is right"
          color="primary"
          onPress={() => setAnchor(pageNumber)}
        />
      ) : (
        <IconButton
          icon="undo"
          label="Reset page"
          disabled={basis !== 'anchor'}
          onPress={removeAnchor}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  stepper: { flex: 1 },
});
