import type { FakeStorage } from './createFakeStorage';
import { createFakeThumbnails } from './createFakeThumbnails';
import { createFakeViewer } from './createFakeViewer';

/** `renderMs` is how long the viewer renders after each load, page change and resize. */
export function createFakePageRenderer(storage: FakeStorage, { renderMs = 0 } = {}) {
  return {
    ...createFakeViewer(storage, renderMs),
    ...createFakeThumbnails(),
    maxViewerRenderMs: renderMs,
  };
}
