import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import { findNode } from '@/core/outline/outlineQueries';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { formatTitle } from '@/utils/formatText';

import { useSelectedNode } from '../hooks/useSelectedNode';
import { DoneButton } from './DoneButton';
import { InlinePanel } from './InlinePanel';
import { ItemIssues } from './ItemIssues';
import { LinkDetails } from './LinkDetails';
import { PageFields } from './PageFields';
import { TitleField } from './TitleField';
import { TitleSuggestions } from './TitleSuggestions';

/** The selected item's issues, title and target. A pinned panel stays until the selection ends. */
export function ItemDetailPanel({ isPinned }: { isPinned: boolean }): ReactElement | null {
  const { isSplit, isShort } = useLayout();
  const { clearSelection } = useEditorActions();
  const node = useSelectedNode();
  const outline = useEditorStore((state) => state.outline);
  if (node === undefined) return null;

  const titleField = <TitleField key={node.id} node={node} />;
  const linkDetails = node.target.kind === 'link' && (
    <LinkDetails itemId={node.id} link={node.target} />
  );

  if (isSplit || isShort) {
    const titleRow = (
      <View style={styles.row}>
        {titleField}
        {isPinned ? (
          <IconButton icon="close" label="Clear selection" onPress={clearSelection} />
        ) : (
          <DoneButton />
        )}
      </View>
    );
    return (
      <InlinePanel isFloating={false}>
        <ItemIssues itemId={node.id} />
        {linkDetails && titleRow}
        {linkDetails || <PageFields node={node} titleRow={titleRow} />}
        <TitleSuggestions node={node} />
      </InlinePanel>
    );
  }

  const parent = findNode(outline, node.parentId);
  const parentCaption = (
    <AppText variant="label" color="textSecondary" numberOfLines={1}>
      {parent ? formatTitle(parent.title) : 'Top level'}
    </AppText>
  );
  return (
    <InlinePanel isFloating>
      <View style={[styles.row, styles.captionRow]}>
        <View style={styles.caption}>
          <ItemIssues itemId={node.id} fallback={parentCaption} />
        </View>
        <DoneButton />
      </View>
      <View style={styles.row}>{titleField}</View>
      <TitleSuggestions node={node} />
      {linkDetails || <PageFields node={node} />}
    </InlinePanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionRow: { marginVertical: -SPACING.sm },
  caption: { flex: 1 },
});
