import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

import { readCsvRows } from '../readCsvRows';
import { CsvTableRow } from './CsvTableRow';

/** At the default font scale. In a narrower window, the table also scrolls horizontally. */
const MIN_TABLE_WIDTH = 520;
const COLUMN_LABELS = ['Level', 'Title', 'Page', 'Path'];
const READ_ERROR = {
  summary: 'This file can’t be read',
  advice: 'Export the document again to get a new copy.',
};

export function CsvPreview({ path }: { path: string }): ReactElement {
  const { storage } = useServices();
  const { fontScale } = useWindowDimensions();
  const [table] = useState(() => readCsvRows(storage, path));
  if (table === null) return <ErrorState error={READ_ERROR} />;

  return (
    <Card style={styles.card}>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.grow}>
        <View style={[styles.grow, { width: MIN_TABLE_WIDTH * fontScale }]}>
          <CsvTableRow isHeader cells={COLUMN_LABELS} />
          <FlashList
            data={table.rows}
            renderItem={({ item }) => <CsvTableRow cells={item} />}
            ListFooterComponent={
              table.isExcerpt ? (
                <AppText variant="label" color="textSecondary" style={styles.message}>
                  The file continues. Share or save it to see every row.
                </AppText>
              ) : null
            }
            ListEmptyComponent={
              <AppText variant="label" color="textSecondary" style={styles.message}>
                No rows. The outline was empty.
              </AppText>
            }
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, margin: SPACING.md, marginTop: SPACING.xs },
  grow: { flexGrow: 1 },
  message: { padding: SPACING.md },
});
