import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import Pdf from 'react-native-pdf';

import { DevicePageViewer } from '@/services/device/DevicePageViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function buildProps() {
  return {
    ref: createRef(),
    path: 'exports/a/My book.pdf',
    onLoadComplete: jest.fn(),
    onPageChanged: jest.fn(),
    onError: jest.fn(),
  };
}

function getPdfProps() {
  return jest.mocked(Pdf).mock.lastCall[0];
}

describe('DevicePageViewer', () => {
  beforeEach(() => jest.clearAllMocks());

  it('passes the encoded file URI', () => {
    render(<DevicePageViewer {...buildProps()} />);

    expect(getPdfProps().source).toEqual({
      uri: 'file:///mock/document/capitula/exports/a/My%20book.pdf',
    });
  });

  it.each(['ref', 'onLoadComplete', 'onPageChanged', 'onError'])('forwards %s', (name) => {
    const props = buildProps();

    render(<DevicePageViewer {...props} />);

    expect(getPdfProps()[name]).toBe(props[name]);
  });

  it.each([
    ['page', 'reloads the document'],
    ['onPressLink', 'would open web links'],
  ])('omits %s, which %s', (name) => {
    render(<DevicePageViewer {...buildProps()} />);

    expect(getPdfProps()).not.toHaveProperty(name);
  });

  it('keeps the source and the style when a callback changes', () => {
    render(<DevicePageViewer {...buildProps()} />);
    const { source, style } = getPdfProps();

    screen.rerender(<DevicePageViewer {...buildProps()} />);

    expect(getPdfProps().source).toBe(source);
    expect(getPdfProps().style).toBe(style);
  });

  it('does not render again for equal props', () => {
    const props = buildProps();
    render(<DevicePageViewer {...props} />);

    screen.rerender(<DevicePageViewer {...props} />);

    expect(Pdf).toHaveBeenCalledTimes(1);
  });
});
