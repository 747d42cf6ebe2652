import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/layout/Card';
import { SPACING } from '@/constants/theme';
import { useLibraryStore } from '@/hooks/useStores';
import { formatDayAndTime } from '@/utils/formatDate';

import type { ExportPair } from '../groupExportPairs';
import { ExportRow, type ExportRowCallbacks } from './ExportRow';
import { Section } from './Section';

interface ExportPairCardProps extends ExportRowCallbacks {
  pair: ExportPair;
  now: Date;
  showsDraftName: boolean;
}

export function ExportPairCard({
  pair,
  now,
  showsDraftName,
  ...rowCallbacks
}: ExportPairCardProps): ReactElement {
  const draft = useLibraryStore((state) => state.drafts.find(({ id }) => id === pair.draftId));
  const name = draft?.name ?? pair.records[0]?.documentName;
  const time = formatDayAndTime(new Date(pair.createdAt), now);
  return (
    <Section heading={showsDraftName && name ? `${time} · ${name}` : time}>
      <Card style={styles.card}>
        {pair.records.map((record) => (
          <ExportRow key={record.kind} record={record} {...rowCallbacks} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});
