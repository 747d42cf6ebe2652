import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { NumberField } from '@/components/fields/NumberField';
import { SPACING } from '@/constants/theme';
import { getPageNumber } from '@/core/outline/bookmark';
import { useEditorActions, useOpenDraft } from '@/hooks/useEditorStore';

import { useSelectedNode } from '../hooks/useSelectedNode';
import { DoneButton } from './DoneButton';
import { InlinePanel } from './InlinePanel';
import { TitleField } from './TitleField';
import { TitleSuggestions } from './TitleSuggestions';

/** A new item's page and title in one row, so that the viewer stays readable above the keyboard. */
export function QuickTitlePanel(): ReactElement | null {
  const { pageCount } = useOpenDraft();
  const { setItemPage, endUndoGroup } = useEditorActions();
  const node = useSelectedNode();
  if (node === undefined) return null;
  return (
    <InlinePanel isFloating={false}>
      <TitleSuggestions node={node} />
      <View style={styles.row}>
        <AppText variant="labelStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
          p.
        </AppText>
        <NumberField
          key={`page:${node.id}`}
          label="Page number"
          value={getPageNumber(node)}
          min={1}
          max={pageCount}
          onChange={(pageNumber) => setItemPage(node.id, pageNumber)}
          onBlur={endUndoGroup}
          style={styles.pageField}
        />
        <TitleField key={node.id} node={node} />
        <DoneButton />
      </View>
    </InlinePanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pageField: { width: 52, minHeight: 48 },
});
