import { act, render, screen } from '@testing-library/react-native';
import { PdfView } from 'react-native-pdf-light';

import { DevicePageThumbnail } from '@/services/device/DevicePageThumbnail';

jest.mock('react-native-pdf-light', () => ({ PdfView: jest.fn(() => null) }));

function buildThumbnail(pageNumber) {
  return (
    <DevicePageThumbnail path="a/My book.pdf" pageNumber={pageNumber} width={44} height={60} />
  );
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function getPdfViewProps() {
  return jest.mocked(PdfView).mock.lastCall[0];
}

function completeRender() {
  advanceTime(1000);
  act(() => getPdfViewProps().onLoadComplete());
}

describe('DevicePageThumbnail', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    render(buildThumbnail(1));
  });

  it('passes a decoded path, a 0-based page and an explicit size', () => {
    advanceTime(1000);

    expect(getPdfViewProps()).toMatchObject({
      source: 'file:///mock/document/capitula/a/My book.pdf',
      page: 0,
      style: { width: 44, height: 60 },
    });
  });

  it('renders only the last of several quick page changes', () => {
    for (const pageNumber of [2, 3, 4]) {
      advanceTime(50);
      screen.rerender(buildThumbnail(pageNumber));
    }
    advanceTime(1000);

    expect(jest.mocked(PdfView).mock.calls.map(([props]) => props.page)).toEqual([3]);
  });

  it('uncovers the view when its page has rendered', () => {
    completeRender();

    expect(screen.queryByTestId('thumbnail-cover')).toBeNull();
  });

  it('covers the view again until the next page has rendered', () => {
    completeRender();

    screen.rerender(buildThumbnail(2));
    advanceTime(1000);

    expect(screen.getByTestId('thumbnail-cover')).toBeOnTheScreen();
  });
});
