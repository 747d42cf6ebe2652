import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { SPACING } from '@/constants/theme';
import type { LinkTarget } from '@/core/outline/bookmark';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { describeLink } from '@/utils/describeBookmark';

/** Where a link item leads, as plain text. It has no page field, so no keystroke replaces it. */
export function LinkDetails({ itemId, link }: { itemId: string; link: LinkTarget }): ReactElement {
  const { replaceLinkWithPage } = useEditorActions();
  const currentPage = useEditorStore((state) => state.currentPage);
  return (
    <>
      <View style={styles.row}>
        <Icon name="link" color="textSecondary" size={20} />
        <AppText selectable variant="label" style={styles.address}>
          {describeLink(link)}
        </AppText>
      </View>
      <Button
        label={`Replace the link with page ${currentPage}`}
        variant="outlined"
        size="small"
        onPress={() => replaceLinkWithPage(itemId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  address: { flex: 1 },
});
