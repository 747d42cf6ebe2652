import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/display/Icon';
import { SPACING } from '@/constants/theme';
import { getPageNumber } from '@/core/outline/bookmark';
import type { OutlineNode } from '@/core/outline/types';
import { useEditorActions } from '@/hooks/useEditorStore';

import { usePageHeadings } from '../hooks/usePageHeadings';

/** Offers the headings on an untitled item's page as one-tap titles. */
export function TitleSuggestions({ node }: { node: OutlineNode }): ReactElement | null {
  const { setItemHeading } = useEditorActions();
  const headings = usePageHeadings(node.title === '' ? getPageNumber(node) : null);
  if (headings.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <Icon name="auto-awesome" color="primary" size={18} />
      {headings.map((heading, index) => (
        <Chip
          key={index}
          label={heading.title}
          aria-label={`Use title ${heading.title}`}
          onPress={() => setItemHeading(node.id, heading)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm },
});
