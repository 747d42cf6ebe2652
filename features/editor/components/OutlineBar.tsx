import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { SearchField } from '@/components/fields/SearchField';
import { getMaxLevel } from '@/core/outline/outlineQueries';
import type { Outline } from '@/core/outline/types';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { formatCount } from '@/utils/formatText';

import { OutlineMenu } from './OutlineMenu';
import { UndoButtons } from './UndoButtons';

/** The row above the list: a summary or the search field, and the menu. */
export function OutlineBar(): ReactElement {
  const { isSplit } = useLayout();
  const outline = useEditorStore((state) => state.outline);
  const searchQuery = useEditorStore((state) => state.searchQuery);
  const isMultiSelect = useEditorStore((state) => state.checkedIds !== null);
  const { setSearchQuery, closeSearch } = useEditorActions();

  return (
    <View style={styles.bar}>
      <View style={styles.main}>
        {searchQuery === null ? (
          <AppText variant="label" color="textSecondary" numberOfLines={2}>
            {isMultiSelect ? 'Hold a row to select a range' : summarizeOutline(outline)}
          </AppText>
        ) : (
          <SearchField
            autoFocus={searchQuery === ''}
            label="Search titles"
            value={searchQuery}
            onChangeText={setSearchQuery}
          />
        )}
      </View>
      {isSplit && searchQuery === null && <UndoButtons />}
      {searchQuery !== null && (
        <IconButton icon="close" label="Close search" onPress={closeSearch} />
      )}
      {searchQuery === null && outline.length > 0 && (
        <IconButton icon="search" label="Search outline" onPress={() => setSearchQuery('')} />
      )}
      <OutlineMenu />
    </View>
  );
}

function summarizeOutline(outline: Outline): string {
  const itemCount = formatCount(outline.length, 'bookmark');
  if (outline.length === 0) return itemCount;
  return `${itemCount} · ${formatCount(getMaxLevel(outline), 'level')}`;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: 2,
  },
  main: { flex: 1 },
});
