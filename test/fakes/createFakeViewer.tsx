import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ParseSpeeds, PDFDocument } from 'pdf-lib';
import { use, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { PageViewerProps } from '@/services/types';

import type { FakeStorage } from './createFakeStorage';

type NativeProps = Omit<PageViewerProps, 'ref'>;

/** The state that the native view keeps outside React. */
class FakeNativeViewer {
  props: NativeProps;
  pageCount: number | null = null;
  displayedPage: number | null = null;
  isLoadEventPending = false;
  renderMs: number;
  renderEndTime = 0;

  constructor(props: NativeProps, renderMs: number) {
    this.props = props;
    this.renderMs = renderMs;
  }

  updateProps(props: NativeProps) {
    if (props.path !== this.props.path) {
      throw new Error(`PageViewer's path changed from "${this.props.path}" to "${props.path}"`);
    }
    const isResized = props.height !== this.props.height;
    this.props = props;
    // Android then reports the page at the centre, which for slides is the next one.
    if (isResized) this.showPage(this.displayedPage + 1);
  }

  /** As on a device, a load reports page 1 even if `onLoadComplete` has already requested a jump. */
  completeLoad(pageCount: number) {
    this.pageCount = pageCount;
    this.isLoadEventPending = true;
    this.showPage(1);
    this.props.onLoadComplete(pageCount);
    this.isLoadEventPending = false;
    this.props.onPageChanged(1);
    if (this.displayedPage !== 1) this.props.onPageChanged(this.displayedPage);
  }

  showPage(pageNumber: number) {
    if (this.pageCount === null) return;
    this.displayedPage = Math.min(Math.max(pageNumber, 1), this.pageCount);
    this.renderEndTime = performance.now() + this.renderMs;
    if (!this.isLoadEventPending) this.props.onPageChanged(this.displayedPage);
  }
}

/**
 * Returns a `PageViewer`, and controls for its most recently mounted viewer. A viewer loads
 * asynchronously. Every event is emitted inside `act`.
 */
export function createFakeViewer(storage: FakeStorage, renderMs: number) {
  const mountedViewers = new Set<FakeNativeViewer>();
  const recordRender = jest.fn();
  const recordCrash = jest.fn();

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

  /** Android closes the document when the view leaves the window. */
  function detachViewer(viewer: FakeNativeViewer) {
    if (performance.now() < viewer.renderEndTime) recordCrash();
  }

  function scrollToPage(pageNumber: number) {
    fireEvent(screen.getByTestId('page-viewer', { includeHiddenElements: true }), 'touchStart');
    act(() => getViewer().showPage(pageNumber));
  }

  function PageViewer({ ref, ...props }: PageViewerProps) {
    const [viewer] = useState(() => new FakeNativeViewer(props, renderMs));
    const enclosingScreen = use(NavigationContext);
    useEffect(() => enclosingScreen?.addListener('blur', () => detachViewer(viewer)));
    useImperativeHandle(ref, () => ({ setPage: (pageNumber) => viewer.showPage(pageNumber) }));
    useEffect(() => {
      recordRender();
      viewer.updateProps(props);
    });
    useEffect(() => {
      mountedViewers.add(viewer);
      void Promise.resolve().then(() => loadDocument(viewer));
      return () => {
        mountedViewers.delete(viewer);
        detachViewer(viewer);
      };
    }, [viewer]);
    return <View testID="page-viewer" />;
  }

  return {
    PageViewer,
    /** Returns null until the document has loaded. */
    getDisplayedPage: () => getViewer().displayedPage,
    getDisplayedPath: () => getViewer().props.path,
    getViewerRenderCount: () => recordRender.mock.calls.length,
    getViewerCount: () => mountedViewers.size,
    /** How often a viewer was unmounted, or its screen covered, during a render. */
    getCrashCount: () => recordCrash.mock.calls.length,
    scrollToPage,
    /** Loads the document again, as Android does when the view is reattached. */
    reloadDocument: () => loadDocument(getViewer()),
    emitError: (error: unknown) => act(() => getViewer().props.onError(error)),
  };
}
