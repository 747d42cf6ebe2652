import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { NumberStepper } from '@/components/fields/NumberStepper';
import { PageFrame } from '@/components/pages/PageFrame';
import { SPACING } from '@/constants/theme';
import { useEditorStore } from '@/hooks/useEditorStore';
import { formatTitle } from '@/utils/formatText';

interface ShiftOffsetFieldsProps {
  /** The title and the page of the first shifted item. */
  title: string;
  pageNumber: number;
  offset: number;
  onChange: (offset: number) => void;
}

/** Sets the offset beside a preview of the page on which the first item would start. */
export function ShiftOffsetFields({
  title,
  pageNumber,
  offset,
  onChange,
}: ShiftOffsetFieldsProps): ReactElement {
  const currentPage = useEditorStore((state) => state.currentPage);
  return (
    <View style={styles.row}>
      <PageFrame pageNumber={pageNumber + offset} width={100} />
      <View style={styles.fields}>
        <View>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {formatTitle(title)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            From page {pageNumber} to page {pageNumber + offset}
          </AppText>
        </View>
        <NumberStepper
          label="Pages to shift by"
          decrementLabel="One page earlier"
          incrementLabel="One page later"
          value={offset}
          min={-Infinity}
          max={Infinity}
          onChange={onChange}
        />
        <Button
          label={`Starts here (page ${currentPage})`}
          variant="outlined"
          size="small"
          disabled={pageNumber + offset === currentPage}
          onPress={() => onChange(currentPage - pageNumber)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.sm },
});
