import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { Icon } from '@/components/display/Icon';
import { RowText } from '@/components/display/RowText';
import { IconTile } from '@/components/display/IconTile';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { BRAND, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions } from '@/hooks/useEditorStore';

export function EmptyOutline(): ReactElement {
  const navigation = useAppNavigation();
  const { addItem } = useEditorActions();
  const options = [
    {
      icon: 'auto-awesome',
      background: BRAND.indigo,
      label: 'Find chapters for me',
      description: 'From the contents page and headings',
      onPress: () => navigation.navigate('Detect'),
    },
    {
      icon: 'content-paste',
      background: BRAND.violet,
      label: 'Paste or import a list',
      description: 'Type it, paste it or choose a file',
      onPress: () => navigation.navigate('PasteList'),
    },
    {
      icon: 'add',
      background: BRAND.cyan,
      label: 'Add the first bookmark',
      description: 'Starts at the page you are viewing',
      onPress: addItem,
    },
  ] as const;

  return (
    <EmptyState icon="toc" title="No bookmarks yet" message="Choose how to start.">
      <Card style={styles.card}>
        {options.map(({ icon, background, label, description, onPress }) => (
          <SpringPressable
            key={label}
            isRow
            aria-label={label}
            accessibilityHint={description}
            onPress={onPress}
            style={styles.row}
          >
            <IconTile icon={icon} foreground={BRAND.paper} background={background} />
            <RowText variant="bodyStrong" label={label} description={description} />
            <Icon name="chevron-right" color="textSecondary" />
          </SpringPressable>
        ))}
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
});
