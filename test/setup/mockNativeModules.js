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

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('../fakes/FakeModal').FakeModal,
}));

beforeEach(() => {
  require('../fakes/fakeAppState').installFakeAppState();
  require('../fakes/FakeModal').resetModalTransitions();
  require('../fakes/fakeLayout').setMeasuredHeight(480);
});

// Hermes has no Buffer. If @exodus/bytes finds Node's while it loads, it also expects Node's
// TextDecoder, but jest-expo installs the device's, which decodes only UTF-8.
const nodeBuffer = globalThis.Buffer;
delete globalThis.Buffer;
require('@exodus/bytes/multi-byte.js');
globalThis.Buffer = nodeBuffer;

// These update their own state from timers, which a test cannot wrap in act().
const TIMER_DRIVEN_COMPONENTS =
  /FlashList|ViewHolderCollection|DocumentViewer|ViewerHost|OpenViewer|QueuedPage/;
const logError = console.error;
console.error = (message, ...values) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (isActWarning && TIMER_DRIVEN_COMPONENTS.test(values[0])) return;
  logError(message, ...values);
};
