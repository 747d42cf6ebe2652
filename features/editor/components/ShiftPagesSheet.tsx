import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/modals/Sheet';
import { isPageInRange } from '@/core/outline/validateOutline';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { formatCount, formatOffset } from '@/utils/formatText';

import { useSelectionState } from '../hooks/useSelectionState';
import { listShiftScopes } from '../listShiftScopes';
import { ShiftOffsetFields } from './ShiftOffsetFields';

export function ShiftPagesSheet(): ReactElement {
  const { pageCount } = useOpenDraft();
  const { shiftPages, setPrompt } = useEditorActions();
  const prompt = useEditorStore((state) =>
    state.prompt?.kind === 'shiftPages' ? state.prompt : null,
  );
  const selection = useSelectionState();

  const { offset = 0, scopeIndex = 0 } = prompt ?? {};
  const scopes = prompt ? listShiftScopes(selection) : [];
  const nodes = scopes[scopeIndex]?.nodes ?? [];
  const outsideCount = nodes.filter(
    (node) => !isPageInRange(node.target.pageNumber + offset, pageCount),
  ).length;
  const change = `${formatCount(nodes.length, 'bookmark')} by ${formatOffset(offset)}`;

  function handleShift(): void {
    const itemIds = new Set(nodes.map(({ id }) => id));
    setPrompt(null);
    shiftPages(itemIds, offset);
  }

  return (
    <Sheet
      isVisible={prompt !== null}
      title="Shift pages"
      onClose={() => setPrompt(null)}
      footer={
        nodes.length > 0 && (
          <Button label={`Shift ${change}`} disabled={offset === 0} onPress={handleShift} />
        )
      }
    >
      {nodes[0] ? (
        <ShiftOffsetFields
          title={nodes[0].title}
          pageNumber={nodes[0].target.pageNumber}
          offset={offset}
          onChange={(value) => setPrompt({ kind: 'shiftPages', offset: value, scopeIndex })}
        />
      ) : (
        <Banner tone="primary" message="These bookmarks have no pages yet. Set them in Pages." />
      )}
      {offset !== 0 && outsideCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(outsideCount, 'bookmark')} would be outside pages 1–${pageCount}.`}
        />
      )}
      {scopes.length > 1 && (
        <View role="radiogroup">
          {scopes.map(({ label }, index) => (
            <ChoiceRow
              key={label}
              role="radio"
              label={label}
              isChecked={index === scopeIndex}
              onPress={() => setPrompt({ kind: 'shiftPages', offset, scopeIndex: index })}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
