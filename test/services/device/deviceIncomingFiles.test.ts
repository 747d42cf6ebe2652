import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { createDeviceIncomingFiles } from '@/services/device/deviceIncomingFiles';
import { clearMockFileSystem, createMockFile } from '@/test/support/mockFileSystem';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const onFile = jest.fn();
const onError = jest.fn();

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function launchApp(initialUrl = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  const incomingFiles = createDeviceIncomingFiles();
  const unsubscribe = incomingFiles.subscribe(onFile, onError);
  await flushPromises();
  return { incomingFiles, unsubscribe };
}

async function emitUrl(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  listener({ url });
  await flushPromises();
}

/** Receives the delivered files one at a time, as the import queue does. */
async function receiveFiles() {
  const namesAndTexts = [];
  for (const [pendingFile] of onFile.mock.calls) {
    const { name, uri } = await pendingFile.receive();
    namesAndTexts.push([name, new File(uri).textSync()]);
  }
  return namesAndTexts;
}

beforeEach(() => {
  jest.clearAllMocks();
  clearMockFileSystem();
});

describe('incoming files on iOS', () => {
  let inboxCopy;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    inboxCopy = createMockFile(Paths.document, 'Inbox/第1章 notes.pdf');
  });

  it('delivers the file of a cold start', async () => {
    await launchApp(inboxCopy.uri);

    expect(await receiveFiles()).toEqual([['第1章 notes.pdf', 'content']]);
  });

  it('delivers the file of a warm start', async () => {
    await launchApp();

    await emitUrl(inboxCopy.uri);

    expect(await receiveFiles()).toEqual([['第1章 notes.pdf', 'content']]);
  });

  it('does not deliver the launch file to a second subscription', async () => {
    const { incomingFiles } = await launchApp(inboxCopy.uri);

    incomingFiles.subscribe(onFile, onError);
    await flushPromises();

    expect([onFile.mock.calls.length, onError.mock.calls.length]).toEqual([1, 0]);
  });

  it('holds a file for the next subscriber', async () => {
    const { incomingFiles, unsubscribe } = await launchApp();
    unsubscribe();
    await emitUrl(inboxCopy.uri);
    const nextOnFile = jest.fn();

    incomingFiles.subscribe(nextOnFile, onError);
    await flushPromises();

    expect(nextOnFile).toHaveBeenCalledTimes(1);
  });

  it('leaves no copy in the inbox', async () => {
    await launchApp(inboxCopy.uri);

    expect(inboxCopy.exists).toBe(false);
  });

  it('never removes a file outside the app’s container', async () => {
    const original = createMockFile('file:///shared', 'Inbox/Book.pdf');
    await launchApp(original.uri);

    onFile.mock.lastCall[0].release();

    expect(original.exists).toBe(true);
  });

  it('ignores a URL that is not a file', async () => {
    await launchApp('capitula://home');

    expect([onFile.mock.calls, onError.mock.calls]).toEqual([[], []]);
  });

  it('reports a file that cannot be read, and still delivers the next', async () => {
    await launchApp(new File(Paths.document, 'Inbox/missing.pdf').uri);

    await emitUrl(inboxCopy.uri);

    expect([onError.mock.calls.length, onFile.mock.calls.length]).toEqual([1, 1]);
  });
});

describe('incoming files on Android', () => {
  const SHARE_URL = 'capitula://expo-sharing';
  let pendingShare;

  async function resolvePendingShare() {
    const { name, value } = pendingShare;
    return [
      { value, contentUri: createMockFile(Paths.cache, `expo-sharing/1/${name}`, value).uri },
    ];
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pendingShare = null;
    jest.mocked(getSharedPayloads).mockImplementation(() => (pendingShare ? [pendingShare] : []));
    jest.mocked(getResolvedSharedPayloadsAsync).mockImplementation(resolvePendingShare);
    jest.mocked(clearSharedPayloads).mockImplementation(() => {
      pendingShare = null;
      new Directory(Paths.cache, 'expo-sharing').create({ overwrite: true });
    });
  });

  it('delivers the share of a cold start under its display name', async () => {
    pendingShare = { value: 'content://mail/37', name: 'Book.pdf' };

    await launchApp(SHARE_URL);

    expect(await receiveFiles()).toEqual([['Book.pdf', 'content://mail/37']]);
  });

  it('delivers the share of a warm start', async () => {
    await launchApp();
    pendingShare = { value: 'content://mail/37', name: 'Book.pdf' };

    await emitUrl(SHARE_URL);

    expect(await receiveFiles()).toEqual([['Book.pdf', 'content://mail/37']]);
  });

  it('delivers the share that starts a new activity in the running process', async () => {
    const { incomingFiles, unsubscribe } = await launchApp();
    unsubscribe();
    pendingShare = { value: 'content://mail/37', name: 'Book.pdf' };

    incomingFiles.subscribe(onFile, onError);
    await flushPromises();

    expect(await receiveFiles()).toEqual([['Book.pdf', 'content://mail/37']]);
  });

  it('delivers the launching share once, although its URL event follows', async () => {
    pendingShare = { value: 'content://mail/37', name: 'Book.pdf' };
    await launchApp(SHARE_URL);

    await emitUrl(SHARE_URL);

    expect(onFile).toHaveBeenCalledTimes(1);
  });

  it('delivers a declined file if it is shared again', async () => {
    pendingShare = { value: 'content://mail/37', name: 'Book.pdf' };
    await launchApp(SHARE_URL);
    onFile.mock.lastCall[0].release();
    pendingShare = { value: 'content://mail/37', name: 'Book.pdf' };

    await emitUrl(SHARE_URL);

    expect(onFile).toHaveBeenCalledTimes(2);
  });

  it('receives a share that a second one has replaced, and then the second', async () => {
    pendingShare = { value: createMockFile('content://mail/', 'a/1').uri, name: 'First.pdf' };
    await launchApp(SHARE_URL);
    pendingShare = { value: 'content://mail/2', name: 'Second.pdf' };

    await emitUrl(SHARE_URL);

    expect(await receiveFiles()).toEqual([
      ['Shared document.pdf', 'content'],
      ['Second.pdf', 'content://mail/2'],
    ]);
  });

  it('rejects if expo-sharing fails to copy the file', async () => {
    pendingShare = { value: 'content://mail/37', name: 'Book.pdf' };
    // The library resolves with the URI of the deleted copy instead of rejecting.
    jest
      .mocked(getResolvedSharedPayloadsAsync)
      .mockResolvedValue([{ ...pendingShare, contentUri: 'file:/deleted.pdf' }]);

    await launchApp(SHARE_URL);

    await expect(receiveFiles()).rejects.toThrow('does not exist');
  });

  it.each(['https://example.com/book.pdf', 'file:///data/book.pdf'])(
    'does not deliver %s',
    async (value) => {
      pendingShare = { value, name: 'Book.pdf' };

      await launchApp(SHARE_URL);

      expect(onFile).not.toHaveBeenCalled();
    },
  );
});
