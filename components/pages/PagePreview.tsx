import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconButton } from '../controls/IconButton';
import { SpringPressable } from '../controls/SpringPressable';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { ModalOverlay } from '../modals/ModalOverlay';
import { PageFrame } from './PageFrame';

const MAX_ENLARGED_WIDTH = 600;

interface PagePreviewProps {
  pageNumber: number | null;
  width: number;
  /** Controls under the enlarged page, such as its stepper. */
  enlargedFooter?: ReactNode;
}

/** A live thumbnail of a page of the open draft, which opens to a readable size. */
export function PagePreview({ pageNumber, width, enlargedFooter }: PagePreviewProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const enlargedWidth = Math.min(windowWidth - SPACING.xxl, MAX_ENLARGED_WIDTH);

  function handleEnlarge(): void {
    Keyboard.dismiss();
    setIsEnlarged(true);
  }

  return (
    <>
      <SpringPressable aria-label="Enlarge page" onPress={handleEnlarge}>
        <PageFrame pageNumber={pageNumber} width={width} />
      </SpringPressable>
      <ModalOverlay alignment="center" isVisible={isEnlarged} onClose={() => setIsEnlarged(false)}>
        <Card style={styles.card}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              {pageNumber === null ? 'No page' : `Page ${pageNumber}`}
            </AppText>
            <IconButton icon="close" label="Close" onPress={() => setIsEnlarged(false)} />
          </View>
          <ScrollView alwaysBounceVertical={false}>
            <PageFrame pageNumber={pageNumber} width={enlargedWidth} />
          </ScrollView>
          {enlargedFooter}
        </Card>
      </ModalOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: SPACING.sm, paddingTop: SPACING.xs, gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.sm,
  },
});
