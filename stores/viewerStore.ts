import { createStore, type StoreApi } from 'zustand';

/** A rectangle in the root view's coordinates. */
export interface ViewerFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** What a screen needs the app's one native viewer to display, and where. */
export interface ViewerRequest {
  ownerId: string;
  path: string;
  frame: ViewerFrame;
  /** The viewer cannot follow a screen's transition, so it is hidden while `moving`. */
  visibility: 'visible' | 'moving' | 'covered';
  currentPage: number;
  /** Each new object makes the viewer jump to `currentPage`. */
  pageJump: object;
  onPageScrolled: (pageNumber: number) => void;
  onError: () => void;
}

/**
 * Android can crash if the viewer closes during a render. It therefore stays open after its request
 * has ended, until it is idle, and a request for another document waits for that.
 */
export interface ViewerState {
  request: ViewerRequest | null;
  /** The last request for the open document. It differs from `request` until the viewer closes. */
  openRequest: ViewerRequest | null;
  /** Null until the open document has loaded. */
  pageCount: number | null;
  requestViewer: (request: ViewerRequest) => void;
  releaseViewer: (ownerId: string) => void;
  /** Records that the viewer may render for the next `durationMs`. */
  markBusy: (durationMs: number) => void;
  setPageCount: (pageCount: number) => void;
  /** Closes a viewer that has failed, and so is not rendering, and tells its owner. */
  closeFailedViewer: () => void;
  /** Stops the wait for an idle viewer. */
  cancelScheduledClose: () => void;
}

export function createViewerStore(): StoreApi<ViewerState> {
  let idleTime = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ViewerState>((set, get) => {
    function applyRequest(request: ViewerRequest | null): void {
      clearTimeout(timer);
      const busyMs = idleTime - performance.now();
      if (request?.path === get().openRequest?.path) {
        set({ request, openRequest: request });
      } else if (busyMs > 0) {
        set({ request });
        timer = setTimeout(() => applyRequest(request), busyMs);
      } else {
        set({ request, openRequest: request, pageCount: null });
      }
    }

    return {
      request: null,
      openRequest: null,
      pageCount: null,
      requestViewer: applyRequest,
      releaseViewer: (ownerId) => {
        if (get().request?.ownerId === ownerId) applyRequest(null);
      },
      markBusy: (durationMs) => {
        idleTime = performance.now() + durationMs;
      },
      setPageCount: (pageCount) => set({ pageCount }),
      closeFailedViewer: () => {
        const { request, openRequest } = get();
        const hasOwner = request === openRequest;
        if (hasOwner) request?.onError();
        idleTime = 0;
        applyRequest(hasOwner ? null : request);
      },
      cancelScheduledClose: () => clearTimeout(timer),
    };
  });
}
