import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '@/components/controls/HeaderButton';
import { SearchField } from '@/components/fields/SearchField';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLayout } from '@/hooks/useLayout';

interface LibraryHeaderProps {
  showsSearch: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function LibraryHeader({
  showsSearch,
  query,
  onChangeQuery,
}: LibraryHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { isShort, isSplit } = useLayout();
  const isNarrow = useIsNarrow();
  const hasOneRow = isShort || isSplit;
  const searchField = showsSearch && (
    <View style={hasOneRow && styles.inlineSearch}>
      <SearchField label="Search documents" value={query} onChangeText={onChangeQuery} />
    </View>
  );
  return (
    <ScreenHeader
      title="Capitula"
      subtitle={isNarrow ? 'PDF bookmarks' : 'PDF bookmarks, made on your device'}
      actions={
        <>
          {hasOneRow && searchField}
          <HeaderButton
            icon="history"
            label="Export History"
            onPress={() => navigation.navigate('ExportHistory', {})}
          />
        </>
      }
    >
      {!hasOneRow && searchField}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  inlineSearch: { flex: 1 },
});
