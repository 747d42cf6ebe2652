import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { ChangeTitlesSheet } from '../changeTitles/ChangeTitlesSheet';
import { useEditorBackButton } from '../hooks/useEditorBackButton';
import { DeleteItemsDialog } from './DeleteItemsDialog';
import { EditorHeader } from './EditorHeader';
import { OutlinePane } from './OutlinePane';
import { PagesPane } from './PagesPane';
import { PaneSwitch } from './PaneSwitch';
import { ShiftPagesSheet } from './ShiftPagesSheet';

/** In a lower window, the header and the detail panel do not both fit above the keyboard. */
const MIN_HEIGHT_FOR_HEADER_WHILE_TYPING = 740;

/**
 * Both panes stay mounted at the same tree position in every layout, so that each keeps its scroll
 * position. On a phone the outline covers the pages.
 */
export function EditorLayout(): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { isSplit, isShort, isKeyboardOpen } = useLayout();
  const pane = useEditorStore((state) => state.pane);
  const showsOutline = isSplit || pane === 'outline';
  const showsPages = isSplit || pane === 'pages';
  const showsHeader =
    !isKeyboardOpen || (showsOutline && height >= MIN_HEIGHT_FOR_HEADER_WHILE_TYPING);
  useEditorBackButton();

  // In the Library, Undo would change a document that is no longer on screen.
  const { hideUndoToast } = useEditorActions();
  useEffect(() => hideUndoToast, [hideUndoToast]);

  return (
    <Screen maxWidth="100%" hasBottomBar header={showsHeader && <EditorHeader />}>
      {!isSplit && !isKeyboardOpen && <PaneSwitch />}
      <View style={styles.panes}>
        <View
          collapsable={false}
          aria-hidden={!showsOutline}
          style={[
            styles.outlinePane,
            { backgroundColor: colors.background, borderColor: colors.border },
            isSplit ? styles.sidePane : styles.coveringPane,
            isSplit && isShort && styles.narrowPane,
            !showsOutline && styles.hiddenPane,
          ]}
        >
          <OutlinePane isActive={showsOutline} />
        </View>
        <View collapsable={false} aria-hidden={!showsPages} style={styles.pagesPane}>
          <PagesPane isActive={showsPages} />
        </View>
      </View>
      <ChangeTitlesSheet />
      <ShiftPagesSheet />
      <DeleteItemsDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  outlinePane: { zIndex: 1 },
  sidePane: { width: 410, borderRightWidth: 1 },
  narrowPane: { width: 384 },
  coveringPane: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  hiddenPane: { opacity: 0, pointerEvents: 'none' },
  pagesPane: { flex: 1 },
});
