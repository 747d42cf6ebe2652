import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Sheet } from '@/components/modals/Sheet';
import { listTitleEdits, type TitleChange } from '@/core/outline/titleChanges/changeTitles';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { getSelectionState } from '@/stores/editor/selectors';
import { formatCount } from '@/utils/formatText';

import { listTitleScopes } from './listTitleScopes';
import { TitleChangeFields } from './TitleChangeFields';
import { TitlePreview } from './TitlePreview';

const TABS = [
  { value: 'replace', label: 'Replace' },
  { value: 'case', label: 'Case' },
  { value: 'number', label: 'Number' },
  { value: 'style', label: 'Style' },
] as const;

const INITIAL_CHANGES: Record<TitleChange['kind'], TitleChange> = {
  replace: { kind: 'replace', searchText: '', replacement: '', matchesCase: true },
  case: { kind: 'case', letterCase: 'title' },
  number: { kind: 'number', format: 'nested', firstPrefix: 'Tab 1 – ', replacesNumbering: false },
  style: { kind: 'style', patch: {} },
};

export function ChangeTitlesSheet(): ReactElement {
  const { isShort, isKeyboardOpen } = useLayout();
  const { changeTitles, setPrompt } = useEditorActions();
  const selection = useEditorStore(
    useShallow((state) =>
      state.prompt?.kind === 'changeTitles' ? getSelectionState(state) : null,
    ),
  );
  const [kind, setKind] = useState<TitleChange['kind']>('replace');
  const [changes, setChanges] = useState(INITIAL_CHANGES);
  const [scopeIndex, setScopeIndex] = useState(0);
  const [isChoosingScope, setIsChoosingScope] = useState(false);

  const scopes = useMemo(() => (selection ? listTitleScopes(selection) : []), [selection]);
  const scope = scopes[scopeIndex];
  const outline = selection?.outline ?? [];
  const itemIds = scope?.itemIds ?? new Set();
  const change = changes[kind];
  const edits = listTitleEdits(outline, itemIds, change);

  function handleChooseScope(index: number): void {
    setScopeIndex(index);
    setIsChoosingScope(false);
  }

  function handleApply(): void {
    setPrompt(null);
    changeTitles(itemIds, change);
    setChanges(INITIAL_CHANGES);
  }

  return (
    <Sheet
      isVisible={selection !== null}
      title="Change titles"
      onClose={() => setPrompt(null)}
      // The scopes differ next time. Typed text stays until it has been applied.
      onClosed={() => handleChooseScope(0)}
      headerAccessory={
        <Chip
          label={scope?.label ?? ''}
          aria-label={`Titles to change: ${scope?.label ?? ''}`}
          aria-expanded={isChoosingScope}
          trailingIcon={isChoosingScope ? 'expand-less' : 'expand-more'}
          onPress={() => setIsChoosingScope(!isChoosingScope)}
        />
      }
      footer={
        // In landscape, the keyboard leaves room only for the field.
        !isChoosingScope &&
        !(isShort && isKeyboardOpen) && (
          <Button
            label={`Change ${formatCount(edits.length, 'title')}`}
            disabled={edits.length === 0}
            onPress={handleApply}
          />
        )
      }
    >
      {isChoosingScope ? (
        <View role="radiogroup">
          {scopes.map(({ label, description }, index) => (
            <ChoiceRow
              key={label}
              role="radio"
              label={label}
              description={description}
              isChecked={index === scopeIndex}
              onPress={() => handleChooseScope(index)}
            />
          ))}
        </View>
      ) : (
        <>
          <SegmentedControl options={TABS} value={kind} onChange={setKind} />
          <View style={styles.fields}>
            <TitleChangeFields
              outline={outline}
              itemIds={itemIds}
              change={change}
              onChange={(nextChange) => setChanges({ ...changes, [kind]: nextChange })}
            />
          </View>
          <TitlePreview change={change} edits={edits} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Two rows of controls, so that the tabs do not move when the user changes tab.
  fields: { minHeight: 96, justifyContent: 'space-between' },
});
