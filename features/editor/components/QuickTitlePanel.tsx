import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import { getPageNumber } from '@/core/outline/bookmark';

import { useSelectedNode } from '../hooks/useSelectedNode';
import { DoneButton } from './DoneButton';
import { InlinePanel } from './InlinePanel';
import { TitleField } from './TitleField';
import { TitleSuggestions } from './TitleSuggestions';

/** Only the title of a new item, so that its page stays readable above the keyboard. */
export function QuickTitlePanel(): ReactElement | null {
  const node = useSelectedNode();
  if (node === undefined) return null;
  return (
    <InlinePanel isFloating={false}>
      <TitleSuggestions node={node} />
      <View style={styles.row}>
        <AppText variant="labelStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
          p. {getPageNumber(node)}
        </AppText>
        <TitleField key={node.id} node={node} />
        <DoneButton />
      </View>
    </InlinePanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
