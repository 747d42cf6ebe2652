export const PAGE_MARGIN = 8;
export const MAX_ZOOM = 4;

/** About 250 dpi on an A4 page, and 24 MB as a bitmap. Android briefly holds two such bitmaps. */
const MAX_BITMAP_PIXEL_COUNT = 6_000_000;
/** The smallest texture size limit of current devices. */
const MAX_BITMAP_SIDE = 4096;

export interface Size {
  width: number;
  height: number;
}

/** Limits the position of a page's edge on one axis. A page that fits is centred. */
export function clampOffset(offset: number, pageLength: number, viewportLength: number): number {
  'worklet';
  const minOffset = viewportLength - pageLength - PAGE_MARGIN;
  if (minOffset >= PAGE_MARGIN) return (viewportLength - pageLength) / 2;
  return Math.min(Math.max(offset, minOffset), PAGE_MARGIN);
}

/**
 * Returns the multiple of `pageSize` at which a page is rendered for `zoom`, within the bitmap
 * limits. Rounding `zoom` up keeps a small pinch from starting another render.
 */
export function getRenderScale(pageSize: Size, zoom: number, pixelRatio: number): number {
  const pixelWidth = pageSize.width * pixelRatio;
  const pixelHeight = pageSize.height * pixelRatio;
  return Math.min(
    Math.ceil(zoom),
    Math.sqrt(MAX_BITMAP_PIXEL_COUNT / (pixelWidth * pixelHeight)),
    MAX_BITMAP_SIDE / Math.max(pixelWidth, pixelHeight),
  );
}
