import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SpringPressable } from '@/components/controls/SpringPressable';
import type { ExportRecord } from '@/services/exports/exportRepository';

import { describeExport } from '../describeExport';
import { measureShareAnchor, type ShareAnchor } from '../measureShareAnchor';
import { FileSummary } from './FileSummary';

export interface ExportRowCallbacks {
  onPreview: (record: ExportRecord) => void;
  onShare: (record: ExportRecord, anchor: ShareAnchor) => void;
  onOpenMenu: (record: ExportRecord, anchor: ShareAnchor) => void;
}

interface ExportRowProps extends ExportRowCallbacks {
  record: ExportRecord;
}

export function ExportRow({
  record,
  onPreview,
  onShare,
  onOpenMenu,
}: ExportRowProps): ReactElement {
  const shareButtonRef = useRef<View>(null);
  const { kind, fileName } = record;
  const description = describeExport(record);
  return (
    <View style={styles.row}>
      <SpringPressable
        isRow
        aria-label={`Preview ${fileName}`}
        aria-valuetext={description}
        onPress={() => onPreview(record)}
        style={styles.main}
      >
        <FileSummary kind={kind} name={fileName} description={description} />
      </SpringPressable>
      <IconButton
        ref={shareButtonRef}
        icon="share"
        color="primary"
        label={`Share ${fileName}`}
        onPress={() => onShare(record, measureShareAnchor(shareButtonRef.current))}
      />
      <IconButton
        icon="more-vert"
        label={`Options for ${fileName}`}
        onPress={() => onOpenMenu(record, measureShareAnchor(shareButtonRef.current))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
});
