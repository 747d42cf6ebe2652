import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PageViewerProps } from '@/services/types';

import { getStoredFile } from './storageRoot';

const FIT_WIDTH_POLICY = 0;

/**
 * Every native prop here is constant. A change of any of them, `page` and `style` included, reloads
 * the document, and Android can crash if it reloads during a render. Jumps use `ref.setPage`.
 */
export const DevicePageViewer = memo(function DevicePageViewer({
  ref,
  path,
  width,
  height,
  onLoadComplete,
  onPageChanged,
  onError,
}: PageViewerProps) {
  return (
    <View style={{ width, height }}>
      <Pdf
        ref={ref}
        source={{ uri: getStoredFile(path).uri }}
        style={styles.viewer}
        fitPolicy={FIT_WIDTH_POLICY}
        enableDoubleTapZoom
        trustAllCerts={false}
        onLoadComplete={onLoadComplete}
        onPageChanged={onPageChanged}
        onError={onError}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The parent supplies the background, so that a theme change does not reload the document.
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
