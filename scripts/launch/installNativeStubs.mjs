// The least that an Android bundle needs from its native side to render its first screen.

import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const DOCUMENT_URI = 'file:///documents/';
const STORAGE_ROOT_URI = `${DOCUMENT_URI}capitula`;
const WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };

/** Returns a value that can be called, constructed or read, and gives such a value each time. */
function createStub(members = {}) {
  const overrides = { then: undefined, [Symbol.toPrimitive]: () => '', ...members };
  return new Proxy(class {}, {
    get: (target, name) => {
      if (Object.hasOwn(overrides, name)) return overrides[name];
      return name in target || typeof name === 'symbol' ? target[name] : createStub();
    },
    apply: () => createStub(),
  });
}

function createConstants(constants) {
  return createStub({ getConstants: () => constants });
}

/** Serves `storageDirectory` as the app's storage. Every write throws. */
function createFileSystem(storageDirectory) {
  function getPath(uri) {
    return join(storageDirectory, decodeURIComponent(uri.replace(STORAGE_ROOT_URI, '')));
  }

  class Entry {
    constructor(uri) {
      const stats = statSync(getPath(uri), { throwIfNoEntry: false });
      Object.assign(this, { uri, exists: stats !== undefined, size: stats?.size });
    }
    validatePath() {}
    textSync() {
      return readFileSync(getPath(this.uri), 'utf8');
    }
    listAsRecords() {
      return readdirSync(getPath(this.uri)).map((name) => ({ uri: `${this.uri}/${name}` }));
    }
  }

  return createStub({
    FileSystemFile: Entry,
    FileSystemDirectory: Entry,
    documentDirectory: DOCUMENT_URI,
    cacheDirectory: `${STORAGE_ROOT_URI}/cache/`,
  });
}

const REACT_NATIVE_MODULES = {
  DeviceInfo: createConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  PlatformConstants: createConstants({ Version: 36, reactNativeVersion: { major: 0, minor: 86 } }),
  SourceCode: createConstants({ scriptURL: 'assets://index.android.bundle' }),
  NativeReactNativeFeatureFlagsCxx: null,
  EXDevLauncher: null,
  IntentAndroid: { getInitialURL: async () => null },
  NativeMicrotasksCxx: { queueMicrotask },
};

const EXPO_MODULES = {
  ExpoFontLoader: createStub({ getLoadedFonts: () => ['MaterialIcons'] }),
  ExpoSharing: createStub({ getSharedPayloads: () => [] }),
  ExponentConstants: {},
  ExpoUpdates: undefined,
  ExpoGo: undefined,
};

/** Defines the native globals. `onText` receives each string that the app renders. */
export function installNativeStubs(storageDirectory, onText) {
  function createNode(_tag, viewName, _rootTag, props, fiber) {
    if (viewName === 'RCTRawText') onText(props.text);
    if (viewName === 'RNCSafeAreaProvider') {
      const nativeEvent = { insets: { top: 0, right: 0, bottom: 0, left: 0 }, frame: WINDOW };
      setImmediate(() => fiber.memoizedProps.onInsetsChange({ nativeEvent }));
    }
    return {};
  }

  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException: (error, isFatal) => {
      if (isFatal) throw error;
    },
    nativeModuleProxy: createStub(REACT_NATIVE_MODULES),
    nativeFabricUIManager: createStub({ createNode }),
    nativeLoggingHook: (message) => process.stderr.write(`${message}\n`),
    expo: createStub({
      modules: createStub({ ...EXPO_MODULES, FileSystem: createFileSystem(storageDirectory) }),
    }),
    __workletsModuleProxy: createStub(),
    __reanimatedModuleProxy: createStub(),
    requestAnimationFrame: setImmediate,
    cancelAnimationFrame: clearImmediate,
    // Hermes has none.
    Buffer: undefined,
  });
}
