import type { FileStorage, PageRenderer } from '@/services/types';

import { createPageTextSource } from './pageTextSource';
import { PlaceholderPage } from './PlaceholderPage';
import { PlaceholderViewer } from './PlaceholderViewer';

/**
 * Stands in for the native PDF views, which neither Expo Go nor a browser has. A page shows its
 * extracted text in a generic font, without images or graphics.
 */
export function createPlaceholderPageRenderer(storage: FileStorage): PageRenderer {
  const textSource = createPageTextSource(storage);
  return {
    PageViewer: (props) => <PlaceholderViewer {...props} textSource={textSource} />,
    PageThumbnail: (props) => <PlaceholderPage {...props} textSource={textSource} />,
    maxViewerRenderMs: 0,
  };
}
