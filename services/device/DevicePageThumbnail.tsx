import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PdfView } from 'react-native-pdf-light';

import type { PageThumbnailProps } from '@/services/types';

import { getStoredFile } from './storageRoot';

/** A native render cannot be cancelled, so a page that only scrolls past must not start one. */
const RENDER_DELAY_MS = 120;

export function DevicePageThumbnail(props: PageThumbnailProps): ReactElement {
  // On iOS the renders of one view can finish out of order, so each page gets its own view.
  return <DelayedPage key={`${props.path}:${props.pageNumber}`} {...props} />;
}

function DelayedPage({ path, pageNumber, width, height }: PageThumbnailProps): ReactElement {
  const [status, setStatus] = useState<'waiting' | 'rendering' | 'rendered'>('waiting');

  useEffect(() => {
    const timer = setTimeout(() => setStatus('rendering'), RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={{ width, height }}>
      {status !== 'waiting' && (
        <PdfView
          // The library removes "file://" but does not decode the rest.
          source={decodeURIComponent(getStoredFile(path).uri)}
          page={pageNumber - 1}
          resizeMode="contain"
          style={{ width, height }}
          onLoadComplete={() => setStatus('rendered')}
        />
      )}
      {/* A recycled iOS view shows its previous page until the new render finishes. */}
      {status !== 'rendered' && <View testID="thumbnail-cover" style={styles.cover} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: 'white' },
});
