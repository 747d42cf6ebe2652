import type { ReactElement } from 'react';
import { PdfView } from 'react-native-pdf-light';

import type { PageThumbnailProps } from '@/services/types';

import { getStoredFile } from './storageRoot';

export function DevicePageThumbnail({
  path,
  pageNumber,
  width,
  height,
  onLoadComplete,
  onError,
}: PageThumbnailProps): ReactElement {
  return (
    <PdfView
      // The library removes "file://" but does not decode the rest.
      source={decodeURIComponent(getStoredFile(path).uri)}
      page={pageNumber - 1}
      resizeMode="contain"
      style={{ width, height }}
      onLoadComplete={onLoadComplete}
      onError={onError}
    />
  );
}
