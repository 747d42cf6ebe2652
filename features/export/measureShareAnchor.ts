import type { View } from 'react-native';

import type { ShareRequest } from '@/services/types';

export type ShareAnchor = ShareRequest['anchor'];

/** Returns the window rectangle of `button`. The New Architecture measures synchronously. */
export function measureShareAnchor(button: View | null): ShareAnchor {
  let anchor: ShareAnchor;
  button?.measureInWindow((x, y, width, height) => {
    anchor = { x, y, width, height };
  });
  return anchor;
}
