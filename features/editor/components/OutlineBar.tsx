import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { SearchField } from '@/components/fields/SearchField';
import { getMaxLevel } from '@/core/outline/outlineQueries';
import type { Outline } from '@/core/outline/types';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { formatCount, formatNumber } from '@/utils/formatText';

import { OutlineMenu } from './OutlineMenu';
import { UndoButtons } from './UndoButtons';

/** The row above the list: a summary with the menu, the search field, or the multi-select count. */
export function OutlineBar(): ReactElement {
  const { isSplit } = useLayout();
  const outline = useEditorStore((state) => state.outline);
  const searchQuery = useEditorStore((state) => state.searchQuery);
  const checkedIds = useEditorStore((state) => state.checkedIds);
  const { setSearchQuery, setCheckedIds } = useEditorActions();

  if (checkedIds !== null) {
    const areAllChecked = checkedIds.size === outline.length;
    return (
      <View style={styles.bar}>
        <AppText variant="labelStrong" numberOfLines={1} style={styles.main}>
          {formatNumber(checkedIds.size)} selected
        </AppText>
        {isSplit && <UndoButtons />}
        <Button
          label={areAllChecked ? 'Select none' : 'Select all'}
          variant="plain"
          size="small"
          onPress={() => setCheckedIds(new Set(areAllChecked ? [] : outline.map(({ id }) => id)))}
        />
        <Button label="Done" variant="plain" size="medium" onPress={() => setCheckedIds(null)} />
      </View>
    );
  }

  if (searchQuery !== null) {
    return (
      <View style={styles.bar}>
        <View style={styles.main}>
          <SearchField
            autoFocus={searchQuery === ''}
            label="Search titles"
            value={searchQuery}
            onChangeText={setSearchQuery}
          />
        </View>
        <IconButton icon="close" label="Close search" onPress={() => setSearchQuery(null)} />
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.main}>
        {summarizeOutline(outline)}
      </AppText>
      {isSplit && <UndoButtons />}
      {outline.length > 0 && (
        <IconButton icon="search" label="Search outline" onPress={() => setSearchQuery('')} />
      )}
      <OutlineMenu />
    </View>
  );
}

function summarizeOutline(outline: Outline): string {
  const itemCount = formatCount(outline.length, 'item');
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
