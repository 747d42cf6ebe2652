require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10000 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured its container, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 52, height: 48 }),
}));

// The preset's Modal emits no events. This one emits onShow and onDismiss, as iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  function Modal({ visible, onShow, onDismiss, ...props }) {
    const emitShow = useEffectEvent(() => onShow?.());
    const emitDismiss = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (!visible) return;
      emitShow();
      return () => emitDismiss();
    }, [visible]);
    return visible ? createElement('Modal', { testID: 'modal', ...props }) : null;
  }
  return { __esModule: true, default: Modal };
});

// Hermes has no Buffer. If @exodus/bytes finds Node's while it loads, it also expects Node's
// TextDecoder, but jest-expo installs the device's, which decodes only UTF-8.
const nodeBuffer = globalThis.Buffer;
delete globalThis.Buffer;
require('@exodus/bytes/multi-byte.js');
globalThis.Buffer = nodeBuffer;

// FlashList updates its own state from timers, which a test cannot wrap in act().
const logError = console.error;
console.error = (message, ...values) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (isActWarning && /FlashList|ViewHolderCollection/.test(values[0])) return;
  logError(message, ...values);
};
