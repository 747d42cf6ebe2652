import { act } from '@testing-library/react-native';
import { ParseSpeeds, PDFDocument } from 'pdf-lib';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { PageThumbnailProps, PageViewerProps } from '@/services/types';

import type { FakeStorage } from './createFakeStorage';

type NativeProps = Omit<PageViewerProps, 'ref'>;

/** The state that the native view keeps outside React. */
class FakeNativeViewer {
  props: NativeProps;
  pageCount: number | null = null;
  displayedPage: number | null = null;
  isLoadEventPending = false;

  constructor(props: NativeProps) {
    this.props = props;
  }

  updateProps(props: NativeProps) {
    if (props.path !== this.props.path) {
      throw new Error(`PageViewer's path changed from "${this.props.path}" to "${props.path}"`);
    }
    this.props = props;
  }

  /** As on a device, a load reports page 1 even if `onLoadComplete` has already requested a jump. */
  completeLoad(pageCount: number) {
    this.pageCount = pageCount;
    this.displayedPage = 1;
    this.isLoadEventPending = true;
    this.props.onLoadComplete(pageCount);
    this.isLoadEventPending = false;
    this.props.onPageChanged(1);
    if (this.displayedPage !== 1) this.props.onPageChanged(this.displayedPage);
  }

  showPage(pageNumber: number) {
    if (this.pageCount === null) return;
    this.displayedPage = Math.min(Math.max(pageNumber, 1), this.pageCount);
    if (!this.isLoadEventPending) this.props.onPageChanged(this.displayedPage);
  }
}

/**
 * Returns a page renderer, and controls for its most recently mounted viewer. A viewer loads
 * asynchronously. Every event is emitted inside `act`.
 */
export function createFakePageRenderer(storage: FakeStorage) {
  const mountedViewers = new Set<FakeNativeViewer>();
  const recordRender = jest.fn();

  function getViewer() {
    const viewer = [...mountedViewers].at(-1);
    if (viewer === undefined) throw new Error('No PageViewer is mounted');
    return viewer;
  }

  async function loadDocument(viewer: FakeNativeViewer) {
    try {
      const bytes = storage.readFile(viewer.props.path);
      const document = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest });
      if (mountedViewers.has(viewer)) act(() => viewer.completeLoad(document.getPageCount()));
    } catch (error) {
      if (mountedViewers.has(viewer)) act(() => viewer.props.onError(error));
    }
  }

  function PageViewer({ ref, ...props }: PageViewerProps) {
    const [viewer] = useState(() => new FakeNativeViewer(props));
    useImperativeHandle(ref, () => ({ setPage: (pageNumber) => viewer.showPage(pageNumber) }));
    useEffect(() => {
      recordRender();
      viewer.updateProps(props);
    });
    useEffect(() => {
      mountedViewers.add(viewer);
      void Promise.resolve().then(() => loadDocument(viewer));
      return () => void mountedViewers.delete(viewer);
    }, [viewer]);
    return <View testID="page-viewer" />;
  }

  function PageThumbnail({ pageNumber, width, height }: PageThumbnailProps) {
    return <View testID={`page-thumbnail-${pageNumber}`} style={{ width, height }} />;
  }

  return {
    PageViewer,
    PageThumbnail,
    /** Returns null until the document has loaded. */
    getDisplayedPage: () => getViewer().displayedPage,
    getDisplayedPath: () => getViewer().props.path,
    getViewerRenderCount: () => recordRender.mock.calls.length,
    scrollToPage: (pageNumber: number) => act(() => getViewer().showPage(pageNumber)),
    /** Loads the document again, as Android does when the view is reattached. */
    reloadDocument: () => loadDocument(getViewer()),
    emitError: (error: unknown) => act(() => getViewer().props.onError(error)),
  };
}
