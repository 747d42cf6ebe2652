import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { BRAND, LIGHT_THEME } from '@/constants/theme';
import type { PageText } from '@/core/pdf/text/types';
import type { PageThumbnailProps } from '@/services/types';

import type { PageTextSource } from './pageTextSource';
import { PlaceholderSpan } from './PlaceholderSpan';

const MIN_WIDTH_FOR_EXPLANATION = 270;

interface PlaceholderPageProps extends Omit<PageThumbnailProps, 'onLoadComplete' | 'onError'> {
  onLoadComplete?: () => void;
  onError?: () => void;
  textSource: PageTextSource;
}

export function PlaceholderPage({
  textSource,
  path,
  pageNumber,
  width,
  height,
  onLoadComplete,
  onError,
}: PlaceholderPageProps): ReactElement {
  const [pageText, setPageText] = useState<PageText | null>(null);

  const handleText = useEffectEvent((text: PageText | null) => {
    setPageText(text);
    if (text === null) onError?.();
    else onLoadComplete?.();
  });
  useEffect(
    () => textSource.requestPageText(path, pageNumber, handleText),
    [textSource, path, pageNumber],
  );

  return (
    <View aria-hidden style={[styles.page, { width, height }]}>
      {pageText !== null && (
        <PageContent
          pageText={pageText}
          scale={Math.min(width / pageText.width, height / pageText.height)}
        />
      )}
    </View>
  );
}

function PageContent({ pageText, scale }: { pageText: PageText; scale: number }): ReactElement {
  const width = pageText.width * scale;
  if (pageText.lines.length === 0) {
    return (
      <View style={[styles.notice, { paddingTop: width / 8 }]}>
        <Text style={[styles.noticeText, { fontSize: width / 5 }]}>{pageText.pageNumber}</Text>
        {width >= MIN_WIDTH_FOR_EXPLANATION && (
          <Text style={styles.noticeText}>This preview draws text, but no pictures.</Text>
        )}
      </View>
    );
  }
  return (
    <View style={{ width, height: pageText.height * scale }}>
      {pageText.lines.map((line, lineIndex) =>
        line.spans.map((span, spanIndex) => (
          <PlaceholderSpan
            key={`${lineIndex}:${spanIndex}`}
            span={span}
            baseline={line.baseline}
            scale={scale}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: BRAND.paper,
  },
  notice: { flex: 1, alignItems: 'center' },
  noticeText: { color: LIGHT_THEME.colors.textSecondary },
});
