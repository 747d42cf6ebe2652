import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';

import { UndoButtons } from './UndoButtons';

const PANE_OPTIONS = [
  { value: 'outline', label: 'Outline' },
  { value: 'pages', label: 'Pages' },
] as const;

export function PaneSwitch(): ReactElement {
  const pane = useEditorStore((state) => state.pane);
  const { setPane } = useEditorActions();
  return (
    <View style={styles.row}>
      <View style={styles.control}>
        <SegmentedControl options={PANE_OPTIONS} value={pane} onChange={setPane} />
      </View>
      <UndoButtons />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  control: { flex: 1, marginRight: SPACING.xs },
});
