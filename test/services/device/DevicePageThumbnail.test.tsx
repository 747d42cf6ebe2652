import { render } from '@testing-library/react-native';
import { PdfView } from 'react-native-pdf-light';

import { DevicePageThumbnail } from '@/services/device/DevicePageThumbnail';

jest.mock('react-native-pdf-light', () => ({ PdfView: jest.fn(() => null) }));

const PROPS = {
  path: 'a/My book.pdf',
  pageNumber: 1,
  width: 44,
  height: 60,
  onLoadComplete: jest.fn(),
  onError: jest.fn(),
};

function getPdfViewProps() {
  return jest.mocked(PdfView).mock.lastCall[0];
}

describe('DevicePageThumbnail', () => {
  beforeEach(() => {
    render(<DevicePageThumbnail {...PROPS} />);
  });

  it('passes a decoded path, a 0-based page and an explicit size', () => {
    expect(getPdfViewProps()).toMatchObject({
      source: 'file:///mock/document/capitula/a/My book.pdf',
      page: 0,
      style: { width: 44, height: 60 },
    });
  });

  it.each(['onLoadComplete', 'onError'])('forwards %s', (name) => {
    expect(getPdfViewProps()[name]).toBe(PROPS[name]);
  });
});
