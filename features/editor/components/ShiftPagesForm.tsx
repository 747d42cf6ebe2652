import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { NumberStepper } from '@/components/NumberStepper';
import { PageFrame } from '@/components/PageFrame';
import { SPACING } from '@/constants/theme';
import { shiftPages } from '@/core/outline/shiftPages';
import { isPageInRange } from '@/core/outline/validateOutline';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useStores } from '@/hooks/useStores';
import { getTargetIds } from '@/stores/editor/commandActions';
import { formatCount, formatTitle } from '@/utils/formatText';

import { listShiftScopes } from '../listShiftScopes';

export function ShiftPagesForm({ initialOffset }: { initialOffset: number }): ReactElement {
  const { pageCount } = useOpenDraft();
  const { editor, editorActions } = useStores();
  // A snapshot, so that the form does not display the shifted pages while its sheet closes.
  const [state] = useState(editor.getState);
  const [offset, setOffset] = useState(initialOffset);
  const [scopeIndex, setScopeIndex] = useState(0);

  const scopes = listShiftScopes(state.outline, getTargetIds(state), state.checkedIds !== null);
  const nodes = scopes[scopeIndex]?.nodes ?? [];
  const { title = '', pageNumber: firstPage = null } = nodes[0] ?? {};
  if (firstPage === null) {
    return <Banner tone="primary" message="These items have no pages yet. Set them in Pages." />;
  }

  const outsideCount = nodes.filter(
    ({ pageNumber }) => pageNumber !== null && !isPageInRange(pageNumber + offset, pageCount),
  ).length;
  const change = `${formatCount(nodes.length, 'item')} by ${offset > 0 ? '+' : ''}${offset}`;

  function handleShift(): void {
    const itemIds = new Set(nodes.map(({ id }) => id));
    editorActions.setPrompt(null);
    editorActions.applyEdit((outline) => shiftPages(outline, itemIds, offset), {
      toastMessage: `Shifted ${change}`,
    });
  }

  return (
    <>
      <View style={styles.previewRow}>
        <PageFrame pageNumber={firstPage + offset} width={100} />
        <View style={styles.fields}>
          <View>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {formatTitle(title)}
            </AppText>
            <AppText variant="label" color="textSecondary">
              From page {firstPage} to page {firstPage + offset}
            </AppText>
          </View>
          <NumberStepper
            label="Pages to shift by"
            decrementLabel="One page earlier"
            incrementLabel="One page later"
            value={offset}
            min={-Infinity}
            max={Infinity}
            onChange={setOffset}
          />
          <Button
            label={`Starts here (page ${state.currentPage})`}
            variant="outlined"
            size="small"
            disabled={firstPage + offset === state.currentPage}
            onPress={() => setOffset(state.currentPage - firstPage)}
          />
        </View>
      </View>
      <View role="radiogroup">
        {scopes.map(({ label }, index) => (
          <ChoiceRow
            key={label}
            role="radio"
            label={label}
            isChecked={index === scopeIndex}
            onPress={() => setScopeIndex(index)}
          />
        ))}
      </View>
      {offset !== 0 && outsideCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(outsideCount, 'item')} would be outside pages 1–${pageCount}.`}
        />
      )}
      <Button label={`Shift ${change}`} disabled={offset === 0} onPress={handleShift} />
    </>
  );
}

const styles = StyleSheet.create({
  previewRow: { flexDirection: 'row', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.sm },
});
