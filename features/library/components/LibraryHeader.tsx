import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { useAppNavigation } from '@/hooks/useAppNavigation';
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
  const { isShort } = useLayout();
  const searchField = showsSearch && (
    <View style={isShort && styles.inlineSearch}>
      <SearchField label="Search documents" value={query} onChangeText={onChangeQuery} />
    </View>
  );
  return (
    <ScreenHeader
      title="Capitula"
      subtitle="PDF bookmarks, made on your device"
      actions={
        <>
          {isShort && searchField}
          <HeaderButton
            icon="history"
            label="Export History"
            onPress={() => navigation.navigate('ExportHistory', {})}
          />
        </>
      }
    >
      {!isShort && searchField}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  inlineSearch: { flex: 1 },
});
